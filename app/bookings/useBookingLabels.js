import { useLocalization } from '../../context/LocalizationContext';
import { getFirstName } from '../../functions/domain/normalization';

/** Returns the display texts of `booking`, with substitutes for the copies that an account deletion erased. */
export function useBookingLabels(booking) {
  const { t } = useLocalization();
  return {
    offerTitle: booking.offerTitle ?? t('common.deletedOffer'),
    providerName: booking.providerName ?? t('common.deletedUser'),
    riderName: booking.riderName ?? t('common.deletedUser'),
    riderFirstName: booking.riderName ? getFirstName(booking.riderName) : t('common.deletedUser'),
    spotName: t(`catalog.spots.${booking.spotCode}`),
    // A no-break space keeps the number with its noun at the end of a caption.
    riderCount: t('common.riders', { count: booking.riders }).replace(' ', '\u00a0'),
  };
}
