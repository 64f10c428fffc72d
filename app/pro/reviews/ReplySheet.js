import { useState } from 'react';

import { Sheet, Text, TextField } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { MAX_REVIEW_LENGTH } from '../../../functions/domain/limits';
import { replyToReviewSchema } from '../../../functions/domain/schemas/reviews';
import { useForm } from '../../../hooks/useForm';
import { ActionButton } from '../../shared/ActionButton';
import { DiscardChangesSheet } from '../../shared/DiscardChangesSheet';

export function ReplySheet({ review, onClose }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const form = useForm({
    schema: replyToReviewSchema,
    initialValues: { reviewId: review.id, text: '' },
    async onSubmit(reply) {
      await api.callFunction('replyToReview', reply);
      onClose();
    },
  });

  function requestClose() {
    if (form.submission.isRunning) return;
    if (form.isDirty) setIsDiscardOpen(true);
    else onClose();
  }

  return (
    <Sheet
      title={t('dashboard.reviews.replyTitle', { name: review.riderFirstName ?? t('common.deletedUser') })}
      footer={
        <ActionButton action={form.submission} label={t('dashboard.reviews.publish')} onPress={form.submitForm} />
      }
      onClose={requestClose}
    >
      {review.text ? (
        <Text isUserText variant="label" color="textMuted" numberOfLines={3}>
          {review.text}
        </Text>
      ) : null}
      <TextField
        label={t('dashboard.reviews.replyLabel')}
        hint={t('dashboard.reviews.replyHint')}
        multiline
        characterLimit={MAX_REVIEW_LENGTH}
        {...form.getTextFieldProps('text')}
      />
      <DiscardChangesSheet isVisible={isDiscardOpen} onConfirm={onClose} onClose={() => setIsDiscardOpen(false)} />
    </Sheet>
  );
}
