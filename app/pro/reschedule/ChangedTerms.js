import { Banner } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

/** The offer and the cash that `request` changes in `booking`. Renders nothing if only the time changes. */
export function ChangedTerms({ request: { newOfferTitle, newTotalEgp }, booking }) {
  const { t, formatMoney } = useLocalization();
  const hasNewOffer = newOfferTitle !== booking.offerTitle;
  const hasNewTotal = newTotalEgp !== booking.totalEgp;
  if (!hasNewOffer && !hasNewTotal) return null;

  const amounts = {
    oldAmount: formatMoney(booking.cashDueEgp),
    newAmount: formatMoney(newTotalEgp - booking.depositEgp),
  };
  return (
    <Banner
      tone="neutral"
      icon="pricetag-outline"
      title={hasNewOffer ? t('dashboard.move.newOffer', { offerTitle: newOfferTitle }) : null}
      message={hasNewTotal ? t('dashboard.move.newCash', amounts) : null}
    />
  );
}
