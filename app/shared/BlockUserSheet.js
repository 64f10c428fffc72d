import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { MAX_BLOCKED_USERS } from '../../functions/domain/limits';
import { useAction } from '../../hooks/useAction';
import { ActionConfirmationSheet } from './ActionConfirmationSheet';

/** Mounted only while open. `operation` is 'block' or 'unblock'. */
export function BlockUserSheet({ userId, name, operation, onClose }) {
  const { api } = useServices();
  const { user } = useAuth();
  const { t } = useLocalization();
  const isBlocking = operation === 'block';
  const isLimitReached = isBlocking && user?.blockedUserIds.length >= MAX_BLOCKED_USERS;
  const action = useAction(async () => {
    await (isBlocking ? api.blockUser(userId) : api.unblockUser(userId));
    onClose();
  });

  return (
    <ActionConfirmationSheet
      action={action}
      isDestructive={isBlocking}
      title={t(`common.blocking.titles.${operation}`, { name })}
      message={t(`common.blocking.messages.${operation}`)}
      confirmLabel={t(`common.blocking.actions.${operation}`)}
      disabledReason={isLimitReached ? t('common.blocking.limitReached', { limit: MAX_BLOCKED_USERS }) : null}
      onClose={onClose}
    />
  );
}
