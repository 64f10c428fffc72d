import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Text } from '../../../components';
import { SPACING } from '../../../constants/theme';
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

  const reportButton = (
    <IconButton
      icon="flag-outline"
      size={17}
      color="textMuted"
      label={t('profile.reviews.report')}
      onPress={() => onReport(review)}
      style={styles.reportButton}
    />
  );

  return (
    <ReviewCard review={review} providerName={providerName} trailing={reportButton}>
      {renderReplyAction()}
    </ReviewCard>
  );
});

const styles = StyleSheet.create({
  reportButton: { marginEnd: -SPACING.md },
});
