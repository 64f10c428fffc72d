import { TextField } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { MAX_REASON_LENGTH, rejectProviderSchema } from '../../../functions/domain/schemas/verification';
import { useForm } from '../../../hooks/useForm';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';

const rejectionSchema = rejectProviderSchema.pick(['reason']);

/** Asks for the reason that `onReject(reason)` needs. Closing the sheet keeps what was typed. */
export function RejectionSheet({ onReject, onClose, ...sheetProps }) {
  const { t } = useLocalization();
  const form = useForm({
    schema: rejectionSchema,
    initialValues: { reason: '' },
    async onSubmit({ reason }) {
      await onReject(reason);
      onClose();
    },
  });

  return (
    <ActionConfirmationSheet
      isDestructive
      action={form.submission}
      onConfirm={form.submitForm}
      onClose={onClose}
      {...sheetProps}
    >
      <TextField
        multiline
        label={t('verifier.rejection.reason')}
        hint={t('verifier.rejection.reasonHint')}
        characterLimit={MAX_REASON_LENGTH}
        {...form.getTextFieldProps('reason')}
      />
    </ActionConfirmationSheet>
  );
}
