import { ConfirmationSheet } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';

export function DiscardChangesSheet({ isVisible, onConfirm, onClose }) {
  const { t } = useLocalization();
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
