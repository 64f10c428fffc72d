import { useLocalization } from '../../../context/LocalizationContext';
import { MAX_LISTED_OFFERS_PER_SPOT } from '../../../functions/domain/listings';

/** Returns the text that explains why `offerId` cannot become active at `spotCode`, or null if it can. */
export function useOfferLimitReason({ offers, offerId, spotCode }) {
  const { t } = useLocalization();
  const otherOffers = offers.filter((offer) => offer.active && offer.spotCode === spotCode && offer.id !== offerId);
  if (otherOffers.length < MAX_LISTED_OFFERS_PER_SPOT) return null;
  return t('offers.limitReached', { limit: MAX_LISTED_OFFERS_PER_SPOT, spot: t(`catalog.spots.${spotCode}`) });
}
