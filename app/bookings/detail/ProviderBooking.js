import { useNavigation } from '@react-navigation/native';

import { Avatar, Button, ListRow } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { getBookingActions } from '../../../functions/domain/bookingTransitions';
import { useAction } from '../../../hooks/useAction';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { AttendanceCard } from '../../pro/checkIn/AttendanceCard';
import { RescheduleRequestCard } from '../../pro/reschedule/RescheduleRequestCard';
import { ActionButton } from '../../shared/ActionButton';
import { AppScreen } from '../../shared/AppScreen';
import { useBookingLabels } from '../useBookingLabels';
import { BookingFacts } from './BookingFacts';
import { MeetingPointCard } from './MeetingPointCard';
import { SecondaryActions } from './SecondaryActions';
import { Ticket } from './Ticket';
import { TicketOutcome } from './TicketOutcome';

export function ProviderBooking({ booking, rescheduleRequest, now, header }) {
  const navigation = useNavigation();
  const { api } = useServices();
  const { t, formatMoney } = useLocalization();
  const offlineReason = useOfflineReason();
  const { riderName, riderCount } = useBookingLabels(booking);
  const cashRecording = useAction(() => api.callFunction('recordCashReceived', { bookingId: booking.id }));
  const actions = getBookingActions({ booking, role: 'pro', now });

  function renderNextStep() {
    if (actions.includes('recordCash')) {
      const label = t('bookings.actions.recordCash', { amount: formatMoney(booking.cashDueEgp) });
      return <ActionButton action={cashRecording} icon="cash-outline" label={label} />;
    }
    if (!actions.includes('checkIn')) return null;
    return (
      <Button
        icon="scan-outline"
        label={t('bookings.actions.checkIn')}
        disabledReason={offlineReason}
        onPress={() => navigation.navigate('Scanner')}
      />
    );
  }

  return (
    <AppScreen header={header} footer={renderNextStep()}>
      {rescheduleRequest ? <RescheduleRequestCard request={rescheduleRequest} /> : null}
      {actions.includes('recordAttendance') ? <AttendanceCard booking={booking} /> : null}
      <Ticket booking={booking} now={now} counterpartName={riderName}>
        <TicketOutcome booking={booking} now={now} />
      </Ticket>
      <MeetingPointCard booking={booking} now={now} />
      <SecondaryActions booking={booking} actions={actions} />
      <BookingFacts booking={booking}>
        <ListRow leading={<Avatar name={riderName} />} title={riderName} subtitle={riderCount} />
      </BookingFacts>
    </AppScreen>
  );
}
