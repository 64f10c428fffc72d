import { useState } from 'react';

import { Banner, Stepper } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { ActionButton } from '../../shared/ActionButton';

/** `update` is SlotSheet's action. */
export function CapacityForm({ slot, update }) {
  const { t } = useLocalization();
  const [capacity, setCapacity] = useState(slot.capacity);

  return (
    <>
      <Stepper
        label={t('calendar.slot.capacity')}
        hint={slot.booked > 0 ? t('calendar.slot.bookedCount', { count: slot.booked }) : null}
        value={capacity}
        min={slot.booked}
        max={Math.max(slot.capacity, slot.offer.maxRiders)}
        onChange={setCapacity}
      />
      <Banner tone="neutral" icon="walk-outline" message={t('calendar.slot.walkInHint')} />
      <ActionButton
        action={update}
        label={t('calendar.slot.saveCapacity')}
        onPress={() => update.run('setSlotCapacity', { slotId: slot.id, capacity }, t('calendar.slot.capacitySaved'))}
      />
    </>
  );
}
