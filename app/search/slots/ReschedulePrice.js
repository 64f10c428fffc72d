import { Banner, KeyValueRow, ListCard } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

function CashChange({ changeEgp }) {
  const { t, formatMoney } = useLocalization();
  const amount = formatMoney(Math.abs(changeEgp));
  if (changeEgp > 0)
    return <Banner tone="warning" icon="cash-outline" message={t('bookings.move.cashMore', { amount })} />;
  return (
    <Banner
      tone="success"
      message={changeEgp < 0 ? t('bookings.move.cashLess', { amount }) : t('bookings.move.cashSame')}
    />
  );
}

/** `price` is the result of `getRescheduledPrice` for `booking`. */
export function ReschedulePrice({ booking, price }) {
  const { t, formatMoney } = useLocalization();
  return (
    <>
      <CashChange changeEgp={price.cashDueEgp - booking.cashDueEgp} />
      <ListCard>
        <KeyValueRow label={t('components.price.total')} value={formatMoney(price.totalEgp)} />
        <KeyValueRow label={t('bookings.move.depositCarried')} value={formatMoney(price.depositEgp)} />
        <KeyValueRow isEmphasized label={t('bookings.move.cash')} value={formatMoney(price.cashDueEgp)} />
      </ListCard>
    </>
  );
}
