import { memo } from 'react';

import { KeyValueRow, ListCard, ListRow } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useBookingLabels } from '../bookings/useBookingLabels';

export const CancellationCard = memo(function CancellationCard({ booking, refundEgp }) {
  const { role } = useAuth();
  const { t, formatDateTime, formatDetails, formatMoney } = useLocalization();
  const { offerTitle, providerName, riderName } = useBookingLabels(booking);
  const amounts = { refund: formatMoney(refundEgp), deposit: formatMoney(booking.depositEgp) };

  return (
    <ListCard>
      <ListRow
        icon="ticket-outline"
        title={formatDateTime(booking.start)}
        subtitle={formatDetails([offerTitle, role === 'pro' ? riderName : providerName])}
      />
      <KeyValueRow
        isEmphasized
        label={t(`account.deletion.refunds.${role}`)}
        value={t('account.deletion.refundOfDeposit', amounts)}
      />
    </ListCard>
  );
});
