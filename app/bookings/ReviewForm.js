import { Card, Divider, StarRating, Text, TextField } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { MAX_REVIEW_LENGTH } from '../../functions/domain/limits';
import { createReviewSchema } from '../../functions/domain/schemas/reviews';
import { useForm } from '../../hooks/useForm';
import { ActionButton } from '../shared/ActionButton';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';
import { BookingSummary } from './BookingSummary';

export function ReviewForm({ booking }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const form = useForm({
    schema: createReviewSchema,
    initialValues: { bookingId: booking.id, stars: null, text: '' },
    onSubmit: (review) => api.callFunction('createReview', review),
  });
  const { stars } = form.values;

  return (
    <AppScreen
      header={<BackHeader title={t('reviews.title')} />}
      footer={<ActionButton action={form.submission} label={t('reviews.submit')} onPress={form.submitForm} />}
    >
      <Card gap="md">
        <BookingSummary booking={booking} />
        <Divider />
        <Text role="heading" variant="heading" align="center">
          {t('reviews.question')}
        </Text>
        <StarRating value={stars} onChange={(value) => form.setFieldValue('stars', value)} />
        <Text
          aria-live="polite"
          weight="medium"
          color={form.getFieldError('stars') ? 'danger' : 'textMuted'}
          align="center"
        >
          {stars ? t(`reviews.ratings.${stars}`) : t('reviews.chooseStars')}
        </Text>
      </Card>
      <TextField
        label={t('reviews.textLabel')}
        placeholder={t('reviews.textPlaceholder')}
        hint={t('reviews.visibility')}
        multiline
        characterLimit={MAX_REVIEW_LENGTH}
        {...form.getTextFieldProps('text')}
      />
      <UnsavedChangesGuard form={form} />
    </AppScreen>
  );
}
