import { getBookingActions } from '../../functions/domain/bookingTransitions';

const PROVIDER_DEPENDENT_ACTIONS = ['requestReschedule', 'review'];

/** Returns the rider's actions on `booking`, without those that need a provider whose account has been deleted. */
export function listRiderActions(booking, now) {
  const actions = getBookingActions({ booking, role: 'rider', now });
  return booking.providerId ? actions : actions.filter((action) => !PROVIDER_DEPENDENT_ACTIONS.includes(action));
}
