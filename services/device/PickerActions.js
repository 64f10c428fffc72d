import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';

export function PickerActions({ confirmLabel, cancelLabel, onConfirm, onCancel }) {
  return (
    <ButtonRow>
      <Button isCompact variant="secondary" label={cancelLabel} onPress={onCancel} />
      <Button isCompact variant="soft" label={confirmLabel} onPress={onConfirm} />
    </ButtonRow>
  );
}
