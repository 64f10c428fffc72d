import { useState } from 'react';

import { Button, EmptyState, FieldMessage } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { createReportSchema } from '../../functions/domain/schemas/reports';
import { useForm } from '../../hooks/useForm';
import { ActionButton } from '../shared/ActionButton';
import { FormSheet } from '../shared/FormSheet';
import { ReportFields } from './ReportFields';

/** The confirmation reuses the form's sheet, because iOS cannot present a modal while another is being dismissed. */
export function ReportSheet({ targetType, targetId, onClose }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const [isSent, setIsSent] = useState(false);
  const form = useForm({
    schema: createReportSchema,
    initialValues: { targetType, targetId, category: '', details: '' },
    async onSubmit(report) {
      await api.callFunction('createReport', report);
      form.resetForm();
      setIsSent(true);
    },
  });

  if (isSent) {
    return (
      <FormSheet form={form} onClose={onClose} footer={<Button label={t('common.done')} onPress={onClose} />}>
        <EmptyState
          isCompact
          icon="shield-checkmark-outline"
          tone="success"
          title={t('reports.sent.title')}
          message={t('reports.sent.message')}
        />
      </FormSheet>
    );
  }
  return (
    <FormSheet
      form={form}
      title={t(`reports.titles.${targetType}`)}
      subtitle={t('reports.subtitle')}
      onClose={onClose}
      footer={
        <>
          <FieldMessage error={form.getFieldError('category') && t('reports.categoryRequired')} />
          <ActionButton action={form.submission} label={t('reports.send')} onPress={form.submitForm} />
        </>
      }
    >
      <ReportFields form={form} />
    </FormSheet>
  );
}
