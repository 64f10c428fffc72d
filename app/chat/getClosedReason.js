/**
 * Returns why the chat of `booking` takes no messages at `now`, or null if it is open. The counterpart's block list is
 * private, so their block is detected only when the server refuses a message.
 */
export function getClosedReason({ booking, counterpart, now }) {
  if (!counterpart.id) return 'account_deleted';
  if (!booking.chatClosesAt) return 'not_confirmed';
  if (now > booking.chatClosesAt) return 'expired';
  return counterpart.isBlocked ? 'blocked' : null;
}
