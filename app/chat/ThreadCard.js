import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Card, CountBadge, Row, Stack, Text } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';

/** Takes primitives, because each snapshot creates new thread objects, which would defeat `memo`. */
export const ThreadCard = memo(function ThreadCard({
  bookingId,
  counterpartName,
  sessionLabel,
  preview,
  isOwnPreview,
  timeLabel,
  unreadCount,
}) {
  const navigation = useNavigation();
  const { t, formatList } = useLocalization();
  const name = counterpartName ?? t('common.deletedUser');
  const isUnread = unreadCount > 0;
  const unreadLabel = isUnread && t('chat.list.unread', { count: unreadCount });
  const ownPrefix = t('chat.list.ownMessagePrefix');
  const previewLabel = isOwnPreview ? `${ownPrefix} ${preview}` : preview;

  return (
    <Card
      aria-label={formatList([name, unreadLabel, sessionLabel, previewLabel, timeLabel].filter(Boolean))}
      onPress={() => navigation.navigate('Chat', { bookingId })}
    >
      <Row gap="md">
        <Avatar name={counterpartName} size={48} />
        <Stack flex={1} gap="xs">
          <Stack>
            <Row gap="sm">
              <Text variant="subheading" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              <Text variant="caption" color={isUnread ? 'primary' : 'textMuted'}>
                {timeLabel}
              </Text>
            </Row>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {sessionLabel}
            </Text>
          </Stack>
          <Row gap="sm" justify="between">
            <Row flex={1} gap="xs">
              {/* In one Text, a prefix of the opposite direction would truncate the start of `preview`. */}
              {isOwnPreview ? (
                <Text variant="label" color="textMuted" style={styles.prefix}>
                  {ownPrefix}
                </Text>
              ) : null}
              <Text
                isUserText
                variant="label"
                color={isUnread ? 'text' : 'textMuted'}
                weight={isUnread ? 'medium' : 'regular'}
                numberOfLines={1}
              >
                {preview}
              </Text>
            </Row>
            <CountBadge count={unreadCount} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  name: { flex: 1 },
  prefix: { flexShrink: 0 },
});
