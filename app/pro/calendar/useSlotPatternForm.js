import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { ISO_WEEKDAYS } from '../../../functions/domain/catalog';
import { MAX_SLOTS_PER_CALL } from '../../../functions/domain/limits';
import { createSlotsSchema } from '../../../functions/domain/schemas/calendar';
import { expandSlotPattern } from '../../../functions/domain/slotPattern';
import { useForm } from '../../../hooks/useForm';

/** Returns the `form` of `createSlots`, the `expansion` of its values, and why it cannot be submitted, if so. */
export function useSlotPatternForm({ provider, initialOffer, initialDate, now, onDone }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const form = useForm({
    schema: createSlotsSchema,
    initialValues: {
      offerId: initialOffer.id,
      capacity: initialOffer.maxRiders,
      fromDate: initialDate,
      toDate: initialDate,
      isoWeekdays: ISO_WEEKDAYS,
      startTimes: [],
    },
    onSubmit: createSlots,
  });
  const expansion = expandSlotPattern({ pattern: form.values, provider, now });

  async function createSlots(pattern) {
    const { occurrences } = expandSlotPattern({ pattern, provider, now });
    const { slotIds } = await api.callFunction('createSlots', pattern);
    const existingCount = occurrences.length - slotIds.length;
    onDone({
      title: t('calendar.add.added', { count: slotIds.length }),
      message: existingCount > 0 ? t('calendar.add.existing', { count: existingCount }) : null,
      date: occurrences[0].date,
    });
  }

  function getDisabledReason() {
    const slotCount = expansion.occurrences.length;
    if (form.values.startTimes.length === 0) return t('calendar.add.noStartTime');
    if (slotCount === 0) return t('calendar.add.noOccurrences');
    return slotCount > MAX_SLOTS_PER_CALL ? t('calendar.add.tooMany', { limit: MAX_SLOTS_PER_CALL }) : null;
  }

  return { form, expansion, disabledReason: getDisabledReason() };
}
