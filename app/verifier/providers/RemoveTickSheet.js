import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';

export function RemoveTickSheet({ provider, onClose }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const removal = useAction(async () => {
    await api.callFunction('setTick', { providerId: provider.id, ticked: false });
    onClose();
  });

  return (
    <ActionConfirmationSheet
      isDestructive
      action={removal}
      title={t('verifier.tick.removeTitle')}
      message={t('verifier.tick.removeMessage', { name: provider.displayName })}
      confirmLabel={t('verifier.tick.remove')}
      onClose={onClose}
    />
  );
}
