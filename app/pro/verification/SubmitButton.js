import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { getSubmissionRefusalReason } from '../../../functions/domain/verification';
import { useAction } from '../../../hooks/useAction';
import { usePushRegistration } from '../../notices/usePushRegistration';
import { ActionButton } from '../../shared/ActionButton';

export function SubmitButton({ provider, documents, isUploading, onSubmitted }) {
  const { api, device } = useServices();
  const { t, formatError } = useLocalization();
  const { requestPushPermission } = usePushRegistration();
  const reason = getSubmissionRefusalReason({ provider, documents });

  const submission = useAction(async () => {
    await api.callFunction('submitVerification');
    device.haptics.notifySuccess();
    onSubmitted();
    requestPushPermission();
  });

  return (
    <ActionButton
      action={submission}
      label={provider.verificationStatus === 'rejected' ? t('verification.resubmit') : t('verification.submit')}
      disabledReason={isUploading ? t('verification.waitForUpload') : reason && formatError({ reason })}
    />
  );
}
