import { memo } from 'react';

import { Button, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { ReviewCard } from '../../search/profile/ReviewCard';

export const OwnReview = memo(function OwnReview({ review, providerName, onReply, onReport }) {
  const { t } = useLocalization();
  const offlineReason = useOfflineReason();

  function renderReplyAction() {
    if (review.reply) return null;
    return review.repliedAt ? (
      <Text variant="caption" color="textMuted">
        {t('dashboard.reviews.replyRemoved')}
      </Text>
    ) : (
      <Button
        variant="soft"
        isCompact
        icon="chatbubble-outline"
        label={t('dashboard.reviews.reply')}
        disabledReason={offlineReason}
        onPress={() => onReply(review)}
      />
    );
  }

  return (
    <ReviewCard review={review} providerName={providerName} onReport={() => onReport(review)}>
      {renderReplyAction()}
    </ReviewCard>
  );
});
