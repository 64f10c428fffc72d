import { useNavigation } from '@react-navigation/native';

import { Avatar, Banner, Button, ListRow } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { getDisplayStatus } from '../../../functions/domain/displayStatus';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { AppScreen } from '../../shared/AppScreen';
import { listRiderActions } from '../listRiderActions';
import { useBookingLabels } from '../useBookingLabels';
import { BookAgainButton } from './BookAgainButton';
import { BookingFacts } from './BookingFacts';
import { MeetingPointCard } from './MeetingPointCard';
import { PendingMoveCard } from './PendingMoveCard';
import { SecondaryActions } from './SecondaryActions';
import { Ticket } from './Ticket';
import { TicketCode } from './TicketCode';
import { TicketOutcome } from './TicketOutcome';

export function RiderBooking({ booking, rescheduleRequest, now, header }) {
  const navigation = useNavigation();
  const { t, formatMoney } = useLocalization();
  const offlineReason = useOfflineReason();
  const { providerName } = useBookingLabels(booking);
  const { id: bookingId, providerId } = booking;
  const actions = listRiderActions(booking, now);
  const hasCode = getDisplayStatus(booking, now) === 'confirmed';

  function renderFooterButton(label, routeName) {
    const openScreen = () => navigation.navigate(routeName, { bookingId });
    return <Button label={label} disabledReason={offlineReason} onPress={openScreen} />;
  }

  function renderNextStep() {
    // The status decides, not the `pay` action: a device clock that runs ahead must not hide a live hold.
    if (booking.status === 'held') {
      return renderFooterButton(t('payment.payDeposit', { amount: formatMoney(booking.depositEgp) }), 'Payment');
    }
    return actions.includes('review') ? renderFooterButton(t('reviews.title'), 'ReviewForm') : null;
  }

  const nextStep = renderNextStep();
  const isRebookingMainAction = !nextStep && !hasCode;

  return (
    <AppScreen
      header={header}
      offlineHint={hasCode ? t('bookings.detail.offlineHint') : null}
      footer={isRebookingMainAction ? <BookAgainButton booking={booking} /> : nextStep}
    >
      {booking.isProviderRejected && actions.includes('cancelAsRider') ? (
        <Banner
          tone="warning"
          title={t('bookings.detail.providerRejected.title')}
          message={t('bookings.detail.providerRejected.message')}
        />
      ) : null}
      {rescheduleRequest ? <PendingMoveCard booking={booking} request={rescheduleRequest} /> : null}
      <Ticket booking={booking} now={now} counterpartName={providerName}>
        {hasCode ? <TicketCode bookingId={bookingId} /> : <TicketOutcome booking={booking} now={now} />}
      </Ticket>
      {booking.isReviewed ? <Banner tone="success" icon="star" message={t('reviews.published.title')} /> : null}
      <MeetingPointCard booking={booking} now={now} />
      <SecondaryActions booking={booking} actions={actions} />
      <BookingFacts booking={booking}>
        {providerId ? (
          <ListRow
            leading={<Avatar name={providerName} />}
            title={providerName}
            subtitle={t('bookings.detail.viewProfile')}
            onPress={() => navigation.navigate('ProviderProfile', { providerId })}
          />
        ) : null}
      </BookingFacts>
      {isRebookingMainAction ? null : <BookAgainButton booking={booking} variant="secondary" />}
    </AppScreen>
  );
}
