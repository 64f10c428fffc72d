import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, IconTile, Row, Stack, Text } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { renderNotice } from '../../functions/domain/renderNotice';
import { NOTICE_ICONS } from './noticeIcons';

export const NoticeCard = memo(function NoticeCard({ notice, timeLabel, onOpen }) {
  const { t, locale, formatList } = useLocalization();
  const { title, body } = renderNotice({ notice, locale });
  const texts = [title, body, timeLabel];

  return (
    <Card aria-label={formatList(notice.read ? texts : [t('notices.unread'), ...texts])} onPress={() => onOpen(notice)}>
      <Row gap="md" align="start">
        <IconTile {...NOTICE_ICONS[notice.kind]} />
        <Stack flex={1} gap="xs">
          <Row gap="sm">
            <Text variant="subheading" weight={notice.read ? 'medium' : 'semibold'} style={styles.title}>
              {title}
            </Text>
            {notice.read ? null : <Icon name="ellipse" size={12} color="primary" />}
          </Row>
          <Text variant="label" color={notice.read ? 'textMuted' : 'text'}>
            {body}
          </Text>
          <Text variant="caption" color={notice.read ? 'textMuted' : 'primary'}>
            {timeLabel}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  title: { flex: 1 },
});
