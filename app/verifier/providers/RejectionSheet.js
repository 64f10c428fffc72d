import { rejectProviderSchema } from '../../../functions/domain/schemas/verification';
import { useForm } from '../../../hooks/useForm';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';
import { ReasonField } from '../ReasonField';

const rejectionSchema = rejectProviderSchema.pick(['reason']);

/** Asks for the reason that `onReject(reason)` needs. Closing the sheet keeps what was typed. */
export function RejectionSheet({ onReject, onClose, ...sheetProps }) {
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
      <ReasonField form={form} />
    </ActionConfirmationSheet>
  );
}
