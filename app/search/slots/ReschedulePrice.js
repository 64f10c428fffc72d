import { KeyValueRow, ListCard } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { FooterNote } from '../../shared/FooterNote';

export function CashChangeNote({ changeEgp }) {
  const { t, formatMoney } = useLocalization();
  const amount = formatMoney(Math.abs(changeEgp));
  if (changeEgp > 0)
    return <FooterNote icon="cash-outline" color="warning" text={t('bookings.move.cashMore', { amount })} />;

  const text = changeEgp < 0 ? t('bookings.move.cashLess', { amount }) : t('bookings.move.cashSame');
  return <FooterNote icon="checkmark-circle-outline" color="success" text={text} />;
}

export function ReschedulePrice({ totalEgp, depositEgp, cashDueEgp }) {
  const { t, formatMoney } = useLocalization();
  return (
    <ListCard>
      <KeyValueRow label={t('components.price.total')} value={formatMoney(totalEgp)} />
      <KeyValueRow label={t('bookings.move.depositCarried')} value={formatMoney(depositEgp)} />
      <KeyValueRow isEmphasized label={t('bookings.move.cash')} value={formatMoney(cashDueEgp)} />
    </ListCard>
  );
}
