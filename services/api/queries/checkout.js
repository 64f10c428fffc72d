import { addMinutes } from 'date-fns/addMinutes';
import { orderBy, where } from 'firebase/firestore';

import { addDaysToDate, getCoastInstant } from '../../../functions/domain/coastTime';
import { DURATION_MIN_RANGE } from '../../../functions/domain/limits';

export const CHECKOUT_QUERIES = {
  /** The provider's slots on `date`, and those of adjacent dates that can overlap one that lasts `durationMin`. */
  listSlotsAroundDate: ({ providerId, date, durationMin }) => ({
    collectionName: 'slots',
    constraints: [
      where('providerId', '==', providerId),
      where('start', '>', addMinutes(getCoastInstant(date), -DURATION_MIN_RANGE.max)),
      where('start', '<', addMinutes(getCoastInstant(addDaysToDate(date, 1)), durationMin)),
      orderBy('start'),
    ],
  }),

  /** `startPayment` bounds the number of attempts. The rules require the `riderId` filter. */
  listPayments: ({ bookingId, riderId }) => ({
    collectionName: 'payments',
    constraints: [where('riderId', '==', riderId), where('bookingId', '==', bookingId)],
  }),
};
