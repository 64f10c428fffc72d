import { Banner, DividedList, KeyValueRow } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { getCancellationRefund } from '../../../functions/domain/refunds';
import { useAction } from '../../../hooks/useAction';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';
import { ChangedTerms } from './ChangedTerms';

/** The standard texts of these reasons address a rider who is choosing a time. */
const UNAVAILABLE_SLOT_REASONS = [
  'instructor_busy',
  'not_found',
  'offer_inactive',
  'provider_away',
  'provider_not_verified',
  'slot_closed',
  'slot_full',
  'slot_started',
  'too_many_riders',
];

export function AcceptRescheduleSheet({ request, booking, now, onClose }) {
  const { api, device } = useServices();
  const { t, formatDateTime } = useLocalization();
  const acceptance = useAction(async () => {
    await api.callFunction('acceptReschedule', { rescheduleRequestId: request.id });
    device.haptics.notifySuccess();
    onClose();
  });
  const [oldPercent, newPercent] = [request.oldStart, request.newStart].map(
    (start) => getCancellationRefund({ booking: { ...booking, start }, role: 'rider', now }).refundPercent,
  );
  const isSlotUnavailable = UNAVAILABLE_SLOT_REASONS.includes(acceptance.error?.reason);

  return (
    <ActionConfirmationSheet
      action={acceptance}
      title={t('dashboard.move.acceptTitle')}
      message={t('dashboard.move.acceptMessage')}
      confirmLabel={t('dashboard.move.acceptConfirm')}
      error={isSlotUnavailable ? t('dashboard.move.slotUnavailable') : acceptance.errorMessage}
      onClose={onClose}
    >
      <DividedList>
        <KeyValueRow label={t('dashboard.move.from')} value={formatDateTime(request.oldStart)} />
        <KeyValueRow label={t('dashboard.move.to')} value={formatDateTime(request.newStart)} isEmphasized />
      </DividedList>
      <ChangedTerms request={request} booking={booking} />
      {newPercent > oldPercent ? (
        <Banner tone="warning" message={t('dashboard.move.restoredRefund', { oldPercent, newPercent })} />
      ) : null}
    </ActionConfirmationSheet>
  );
}
