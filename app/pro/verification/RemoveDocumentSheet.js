import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';

export function RemoveDocumentSheet({ documentId, onClose }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const removal = useAction(async () => {
    await api.callFunction('removeDocument', { documentId });
    onClose();
  });

  return (
    <ActionConfirmationSheet
      isDestructive
      action={removal}
      title={t('verification.removal.title')}
      message={t('verification.removal.message')}
      confirmLabel={t('common.remove')}
      onClose={onClose}
    />
  );
}
