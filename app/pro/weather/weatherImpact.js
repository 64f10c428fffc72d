import { getBookingActions } from '../../../functions/domain/bookingTransitions';
import { getCancellationRefund } from '../../../functions/domain/refunds';
import { sumField } from '../dashboard/sessionTotals';

/** Returns what `declareBadWeather` does to `booking`: the `outcome` is 'refunded', 'released' or 'unchanged'. */
function getBookingEffect(booking, now) {
  const context = { booking, role: 'pro', now };
  if (!getBookingActions(context).includes('cancelAsProvider')) {
    return { booking, outcome: booking.status === 'held' ? 'released' : 'unchanged', riderCount: 0, refundEgp: 0 };
  }
  const { refundEgp } = getCancellationRefund(context);
  return { booking, outcome: 'refunded', riderCount: booking.riders, refundEgp };
}

/** Adds `offerTitle` and `effects` to each slot, and omits a slot that has ended and has nothing left to cancel. */
export function listWeatherSlots({ slots, offers, bookings, now }) {
  return slots
    .map((slot) => ({
      ...slot,
      offerTitle: offers.find(({ id }) => id === slot.offerId)?.title,
      effects: bookings.filter(({ slotId }) => slotId === slot.id).map((booking) => getBookingEffect(booking, now)),
    }))
    .filter(({ end, effects }) => end > now || effects.some(({ outcome }) => outcome === 'refunded'));
}

export function getWeatherImpact(weatherSlots) {
  const effects = weatherSlots.flatMap((slot) => slot.effects);
  return {
    slotIds: weatherSlots.map(({ id }) => id),
    riderCount: sumField(effects, 'riderCount'),
    refundEgp: sumField(effects, 'refundEgp'),
  };
}
