import { Sheet } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { CapacityForm } from './CapacityForm';
import { RemoveSlotButton } from './RemoveSlotButton';
import { ReopenForm } from './ReopenForm';

export function SlotSheet({ provider, slot, onDone, onClose }) {
  const { api } = useServices();
  const { formatDateTime } = useLocalization();
  const update = useAction(async (functionName, input, successTitle) => {
    await api.callFunction(functionName, input);
    onDone({ title: successTitle });
  });

  return (
    <Sheet title={formatDateTime(slot.start)} subtitle={slot.offer.title} isBusy={update.isRunning} onClose={onClose}>
      {slot.closedAt ? (
        <ReopenForm provider={provider} slot={slot} update={update} />
      ) : (
        <CapacityForm slot={slot} update={update} />
      )}
      <RemoveSlotButton slot={slot} onDone={onDone} />
    </Sheet>
  );
}
