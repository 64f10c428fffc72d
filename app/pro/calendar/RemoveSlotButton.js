import { useState } from 'react';

import { Button } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';

export function RemoveSlotButton({ slot, onDone }) {
  const { api } = useServices();
  const { t, formatDateTime } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAction(async () => {
    await api.callFunction('removeSlots', { slotIds: [slot.id] });
    onDone({ title: t('calendar.remove.removed', { count: 1 }) });
  });

  return (
    <>
      <Button
        variant="dangerText"
        label={t('calendar.slot.remove')}
        disabledReason={slot.booked > 0 ? t('calendar.slot.removeWithRiders') : null}
        onPress={() => setIsConfirming(true)}
      />
      <ActionConfirmationSheet
        isVisible={isConfirming}
        action={removal}
        isDestructive
        title={t('calendar.slot.removeTitle')}
        message={t('calendar.slot.removeMessage', { title: slot.offer.title, start: formatDateTime(slot.start) })}
        confirmLabel={t('common.remove')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
