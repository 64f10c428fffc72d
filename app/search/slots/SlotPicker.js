import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PricePanel, Stepper } from '../../../components';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { getPriceSplit } from '../../../functions/domain/pricing';
import { BookingShortcut } from '../../bookings/BookingShortcut';
import { useCurrentBookings } from '../../bookings/useRiderBookings';
import { ActionButton } from '../../shared/ActionButton';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { AwayCard } from '../profile/AwayCard';
import { LaterDeadlines, NextDeadline } from './PolicyDeadlines';
import { SlotCalendar } from './SlotCalendar';
import { useDateSelection } from './useDateSelection';
import { useHoldRequest } from './useHoldRequest';
import { useSlotSelection } from './useSlotSelection';

function UnpaidHold({ offerId }) {
  const { data: bookings } = useCurrentBookings();
  const hold = bookings?.find((booking) => booking.status === 'held' && booking.offerId === offerId);
  return hold ? <BookingShortcut booking={hold} /> : null;
}

function OfferHeader({ provider, offer }) {
  const { t, formatDetails, formatDuration } = useLocalization();
  const details = [provider.displayName, t(`catalog.spots.${offer.spotCode}`), formatDuration(offer.durationMin)];
  return <BackHeader title={offer.title} subtitle={formatDetails(details)} />;
}

export function SlotPicker({ provider, offer, initialDate, initialRiders = 1 }) {
  const navigation = useNavigation();
  const { role } = useAuth();
  const { t, formatMoney } = useLocalization();
  const [preferredSeats, setPreferredSeats] = useState(Math.min(initialRiders, offer.maxRiders));
  const dateSelection = useDateSelection({ offer, fromDate: initialDate, preferredSeats });
  const slotSelection = useSlotSelection({ provider, offer, date: dateSelection.date, preferredSeats });
  const holdRequest = useHoldRequest();

  // The rider's own hold takes seats before its request returns, which must not change what the screen shows.
  const { isRunning } = holdRequest;
  const slot = slotSelection.selectedSlot;
  const maxRiders = slot && !isRunning ? Math.min(offer.maxRiders, slot.freeSeats) : offer.maxRiders;
  const riders = Math.min(preferredSeats, maxRiders);
  const price = getPriceSplit({ priceEgp: offer.priceEgp, riders });
  const seatLimitText = t('payment.slots.seatsLeft', { count: maxRiders });

  function requestHold() {
    setPreferredSeats(riders);
    holdRequest.run({ slotId: slot.id, riders, expectedTotalEgp: price.totalEgp, expectedPolicy: offer.policy });
  }

  const footer = (
    <>
      {slot ? <NextDeadline policy={offer.policy} start={slot.start} /> : null}
      <ActionButton
        action={holdRequest}
        label={t('payment.payDeposit', { amount: formatMoney(price.depositEgp) })}
        disabledReason={slot || isRunning ? null : t('payment.slots.chooseTime')}
        onPress={role ? requestHold : () => navigation.navigate('Welcome')}
      />
    </>
  );

  return (
    <AppScreen header={<OfferHeader provider={provider} offer={offer} />} footer={dateSelection.date ? footer : null}>
      {isRunning ? null : <UnpaidHold offerId={offer.id} />}
      <AwayCard provider={provider} />
      <SlotCalendar provider={provider} dateSelection={dateSelection} slotSelection={slotSelection}>
        <Stepper
          label={t('payment.slots.riders')}
          hint={riders === maxRiders && riders < offer.maxRiders ? seatLimitText : null}
          value={riders}
          max={maxRiders}
          onChange={setPreferredSeats}
        />
        <PricePanel priceEgp={offer.priceEgp} riders={riders} {...price} />
        {slot ? <LaterDeadlines policy={offer.policy} start={slot.start} /> : null}
      </SlotCalendar>
    </AppScreen>
  );
}
