import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';

/** `operation` is 'block' or 'unblock'. */
export function BlockSheet({ provider, operation, onClose }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const action = useAction(async () => {
    await (operation === 'block' ? api.blockUser(provider.id) : api.unblockUser(provider.id));
    onClose();
  });

  return (
    <ActionConfirmationSheet
      isVisible
      action={action}
      isDestructive={operation === 'block'}
      title={t(`profile.blockTitles.${operation}`, { name: provider.displayName })}
      message={t(`profile.blockMessages.${operation}`)}
      confirmLabel={t(`profile.menu.${operation}`)}
      onClose={onClose}
    />
  );
}
