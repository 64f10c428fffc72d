import { Text, TextField } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { MAX_REVIEW_LENGTH } from '../../../functions/domain/limits';
import { replyToReviewSchema } from '../../../functions/domain/schemas/reviews';
import { useForm } from '../../../hooks/useForm';
import { ActionButton } from '../../shared/ActionButton';
import { FormSheet } from '../../shared/FormSheet';

export function ReplySheet({ review, onClose }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const form = useForm({
    schema: replyToReviewSchema,
    initialValues: { reviewId: review.id, text: '' },
    async onSubmit(reply) {
      await api.callFunction('replyToReview', reply);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('dashboard.reviews.replyTitle', { name: review.riderFirstName ?? t('common.deletedUser') })}
      footer={
        <ActionButton action={form.submission} label={t('dashboard.reviews.publish')} onPress={form.submitForm} />
      }
      onClose={onClose}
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
    </FormSheet>
  );
}
