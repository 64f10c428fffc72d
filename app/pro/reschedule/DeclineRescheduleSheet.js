import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';

export function DeclineRescheduleSheet({ request, onClose }) {
  const { api } = useServices();
  const { t, formatDateTime } = useLocalization();
  const refusal = useAction(async () => {
    await api.callFunction('declineReschedule', { rescheduleRequestId: request.id });
    onClose();
  });

  return (
    <ActionConfirmationSheet
      action={refusal}
      isDestructive
      title={t('dashboard.move.declineTitle')}
      message={t('dashboard.move.declineMessage', { start: formatDateTime(request.oldStart) })}
      confirmLabel={t('dashboard.move.declineConfirm')}
      onClose={onClose}
    />
  );
}
