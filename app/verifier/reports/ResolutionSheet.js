import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { resolveReportSchema } from '../../../functions/domain/schemas/reports';
import { useForm } from '../../../hooks/useForm';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';
import { ReasonField } from '../ReasonField';

/** Confirms one `resolution` of `report`. Closing the sheet keeps the typed reason. */
export function ResolutionSheet({ report: { id, content }, resolution, onClose, ...sheetProps }) {
  const { api } = useServices();
  const { t, formatMoney } = useLocalization();
  const form = useForm({
    schema: resolveReportSchema,
    initialValues: { reportId: id, resolution, reason: '' },
    async onSubmit(decision) {
      await api.callFunction('resolveReport', decision);
      onClose();
    },
  });
  const amount = resolution === 'refund_deposit' ? formatMoney(content.depositEgp) : null;

  return (
    <ActionConfirmationSheet
      action={form.submission}
      title={t(`reports.resolutions.${resolution}.title`)}
      message={t(`reports.resolutions.${resolution}.consequence`)}
      confirmLabel={t(`reports.resolutions.${resolution}.confirm`, { amount })}
      onConfirm={form.submitForm}
      onClose={onClose}
      {...sheetProps}
    >
      {resolution === 'reject_provider' ? <ReasonField form={form} /> : null}
    </ActionConfirmationSheet>
  );
}
