import { StyleSheet } from 'react-native';

import { Avatar, Card, IconButton, Row, Stack, StarRating, Text } from '../../../components';
import { RADII, SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useTheme } from '../../../context/ThemeContext';
import { ExpandableText } from './ExpandableText';

/** `onReport` adds a report button, and `children` are actions below the text. */
export function ReviewCard({ review, providerName, onReport, children }) {
  const { colors } = useTheme();
  const { t, formatDateWithYear } = useLocalization();

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar size={40} name={review.riderFirstName} />
        <Stack flex={1}>
          <Text variant="subheading" numberOfLines={1}>
            {review.riderFirstName ?? t('common.deletedUser')}
          </Text>
          <Row gap="sm" isWrapping>
            <StarRating value={review.stars} size={13} />
            <Text variant="caption" color="textMuted">
              {formatDateWithYear(review.createdAt)}
            </Text>
          </Row>
        </Stack>
        {onReport ? (
          <IconButton
            icon="flag-outline"
            size={17}
            color="textMuted"
            label={t('profile.reviews.report')}
            onPress={onReport}
            style={styles.reportButton}
          />
        ) : null}
      </Row>
      {review.text ? <ExpandableText text={review.text} /> : null}
      {review.reply ? (
        <Stack gap="xs" padding="md" style={[styles.reply, { backgroundColor: colors.surfaceMuted }]}>
          <Text variant="caption" weight="medium" color="textMuted">
            {t('profile.reviews.replyFrom', { name: providerName })}
          </Text>
          <ExpandableText variant="label" text={review.reply} />
        </Stack>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  reportButton: { marginEnd: -SPACING.md },
  reply: { borderRadius: RADII.field },
});
