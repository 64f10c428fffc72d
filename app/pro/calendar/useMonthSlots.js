import { useMemo } from 'react';

import { getSlotRefusalReason } from '../../../functions/domain/availability';
import { getMonthRange } from '../../../functions/domain/coastTime';
import { useQuery } from '../../../hooks/useQuery';
import { useOwnOffers } from '../offers/useOwnOffers';

function getSlotStatus(context) {
  if (context.slot.closedAt) return 'slot_closed';
  if (context.slot.start <= context.now) return 'slot_started';
  return getSlotRefusalReason({ ...context, riders: 1 }) ?? 'open';
}

function annotateSlots({ slots, offers, provider, now }) {
  const providerSlots = slots.filter(({ booked }) => booked > 0);
  return slots.flatMap((slot) => {
    const offer = offers.find(({ id }) => id === slot.offerId);
    // An offer can load later than its slots.
    return offer ? { ...slot, offer, status: getSlotStatus({ slot, offer, provider, providerSlots, now }) } : [];
  });
}

/** The query state of the slots in `month`. Each has its `offer` and a `status`: 'open' or a refusal reason. */
export function useMonthSlots({ provider, month, now }) {
  const params = { providerId: provider.id, ...getMonthRange(month) };
  const state = useQuery('listSlots', params, { cacheKey: `monthSlots/${month}` });
  const { data: offers } = useOwnOffers(state.data);
  const data = useMemo(
    () => annotateSlots({ slots: state.data ?? [], offers, provider, now }),
    [now, offers, provider, state.data],
  );
  return { ...state, data };
}
