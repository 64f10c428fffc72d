import { useState } from 'react';

import { Button, EmptyState, FieldMessage, Sheet } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { createReportSchema } from '../../functions/domain/schemas/reports';
import { useForm } from '../../hooks/useForm';
import { ActionButton } from '../shared/ActionButton';
import { DiscardChangesSheet } from '../shared/DiscardChangesSheet';
import { ReportFields } from './ReportFields';

/** The confirmation reuses the form's Sheet, because iOS cannot present a modal while another is being dismissed. */
export function ReportSheet({ targetType, targetId, onClose }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const [step, setStep] = useState('form');
  const form = useForm({
    schema: createReportSchema,
    initialValues: { targetType, targetId, category: '', details: '' },
    async onSubmit(report) {
      await api.callFunction('createReport', report);
      setStep('sent');
    },
  });

  function requestClose() {
    if (form.submission.isRunning) return;
    if (form.values.details.trim()) setStep('discard');
    else onClose();
  }

  if (step === 'sent') {
    return (
      <Sheet onClose={onClose} footer={<Button label={t('common.done')} onPress={onClose} />}>
        <EmptyState
          isCompact
          icon="shield-checkmark-outline"
          tone="success"
          title={t('reports.sent.title')}
          message={t('reports.sent.message')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t(`reports.titles.${targetType}`)}
      subtitle={t('reports.subtitle')}
      onClose={requestClose}
      footer={
        <>
          <FieldMessage error={form.getFieldError('category') && t('reports.categoryRequired')} />
          <ActionButton action={form.submission} label={t('reports.send')} onPress={form.submitForm} />
        </>
      }
    >
      <ReportFields form={form} />
      <DiscardChangesSheet isVisible={step === 'discard'} onConfirm={onClose} onClose={() => setStep('form')} />
    </Sheet>
  );
}
