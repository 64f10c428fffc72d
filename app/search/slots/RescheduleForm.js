import { useNavigation } from '@react-navigation/native';

import { Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { addDaysToDate } from '../../../functions/domain/coastTime';
import { getRescheduledPrice } from '../../../functions/domain/pricing';
import { useAction } from '../../../hooks/useAction';
import { ActionButton } from '../../shared/ActionButton';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { CashChangeNote, ReschedulePrice } from './ReschedulePrice';
import { SlotCalendar } from './SlotCalendar';
import { useDateSelection } from './useDateSelection';
import { useSlotSelection } from './useSlotSelection';

/** Requests a move of `booking` to a slot of `offer`. `offerField` is shown above the calendar. */
export function RescheduleForm({ booking, provider, offer, offerField }) {
  const navigation = useNavigation();
  const { api } = useServices();
  const { t, formatDateTime } = useLocalization();
  const dateSelection = useDateSelection({
    offer,
    fromDate: addDaysToDate(booking.date, 1),
    preferredSeats: booking.riders,
    movedBooking: booking,
  });
  const slotSelection = useSlotSelection({ provider, offer, date: dateSelection.date, movedBooking: booking });
  const slot = slotSelection.selectedSlot;
  const price = getRescheduledPrice({ booking, offer });
  const isBelowDeposit = price.cashDueEgp < 0;

  const request = useAction(async () => {
    await api.callFunction('requestReschedule', {
      bookingId: booking.id,
      newSlotId: slot.id,
      expectedTotalEgp: price.totalEgp,
    });
    navigation.goBack();
  });

  function getDisabledReason() {
    if (isBelowDeposit) return t('errors.total_below_deposit');
    return slot ? null : t('payment.slots.chooseTime');
  }

  return (
    <AppScreen
      header={
        <BackHeader
          title={t('bookings.actions.requestMove')}
          subtitle={t('bookings.move.currentTime', { start: formatDateTime(booking.start) })}
        />
      }
      footer={
        <>
          {isBelowDeposit ? null : <CashChangeNote changeEgp={price.cashDueEgp - booking.cashDueEgp} />}
          <ActionButton action={request} label={t('bookings.move.submit')} disabledReason={getDisabledReason()} />
        </>
      }
    >
      {offerField}
      <SlotCalendar provider={provider} dateSelection={dateSelection} slotSelection={slotSelection}>
        {isBelowDeposit ? null : <ReschedulePrice {...price} />}
        <Text variant="caption" color="textMuted">
          {t('bookings.move.explanation')}
        </Text>
      </SlotCalendar>
    </AppScreen>
  );
}
