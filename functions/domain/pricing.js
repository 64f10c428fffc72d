export const DEPOSIT_PERCENT = 20;

export function getPriceSplit({ priceEgp, riders }) {
  const totalEgp = priceEgp * riders;
  const depositEgp = Math.round((totalEgp * DEPOSIT_PERCENT) / 100);
  return { totalEgp, depositEgp, cashDueEgp: totalEgp - depositEgp };
}

/**
 * Returns the amounts of `booking` after a move to a slot of `offer`. The deposit carries over, so a negative
 * `cashDueEgp` means that the move must be refused.
 */
export function getRescheduledPrice({ booking, offer }) {
  const priceEgp = offer.id === booking.offerId ? booking.priceEgp : offer.priceEgp;
  const totalEgp = priceEgp * booking.riders;
  return { priceEgp, totalEgp, depositEgp: booking.depositEgp, cashDueEgp: totalEgp - booking.depositEgp };
}
