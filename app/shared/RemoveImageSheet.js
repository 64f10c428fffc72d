import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { ActionConfirmationSheet } from './ActionConfirmationSheet';

export function RemoveImageSheet({ kind, onDone, onClose }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const removal = useAction(async () => {
    await api.callFunction('removeImage', { kind });
    onDone();
  });

  return (
    <ActionConfirmationSheet
      action={removal}
      isDestructive
      title={t(`profileEditor.removeImageTitle.${kind}`)}
      message={t('verification.removal.message')}
      confirmLabel={t('common.remove')}
      onClose={onClose}
    />
  );
}
