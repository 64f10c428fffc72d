import { useLocalization } from '../../../context/LocalizationContext';
import { MAX_SLOTS_PER_CALL } from '../../../functions/domain/limits';
import { useQuery } from '../../../hooks/useQuery';

/**
 * Splits the upcoming slots in `range` into the removable `slotIds` and the `keptCount` of booked ones. A null `offerId`
 * matches every offer.
 */
export function useRemovableSlots({ providerId, range, offerId, now }) {
  const { t } = useLocalization();
  // One slot more than the limit shows that the range exceeds it.
  const state = useQuery('listSlots', { providerId, ...range, maxCount: MAX_SLOTS_PER_CALL + 1 });
  const rangeSlots = state.data ?? [];
  const refuseRemoval = (disabledReason) => ({ state, slotIds: [], keptCount: 0, disabledReason });

  if (state.status !== 'ready') return refuseRemoval(t('calendar.remove.notCounted'));
  if (rangeSlots.length > MAX_SLOTS_PER_CALL) {
    return refuseRemoval(t('calendar.remove.tooMany', { limit: MAX_SLOTS_PER_CALL }));
  }

  const slots = rangeSlots.filter((slot) => slot.start > now && (offerId === null || slot.offerId === offerId));
  const slotIds = slots.filter(({ booked }) => booked === 0).map(({ id }) => id);
  const disabledReason = slotIds.length === 0 ? t('calendar.remove.nothing') : null;
  return { state, slotIds, keptCount: slots.length - slotIds.length, disabledReason };
}
