import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { ActionConfirmationSheet } from './ActionConfirmationSheet';

/** Mounted only while open. `operation` is 'block' or 'unblock'. */
export function BlockUserSheet({ userId, name, operation, onClose }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const action = useAction(async () => {
    await (operation === 'block' ? api.blockUser(userId) : api.unblockUser(userId));
    onClose();
  });

  return (
    <ActionConfirmationSheet
      isVisible
      action={action}
      isDestructive={operation === 'block'}
      title={t(`common.blocking.titles.${operation}`, { name })}
      message={t(`common.blocking.messages.${operation}`)}
      confirmLabel={t(`common.blocking.actions.${operation}`)}
      onClose={onClose}
    />
  );
}
