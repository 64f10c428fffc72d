import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Badge, Card, Icon, IconTile, Row, Stack, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

const TARGET_ICONS = {
  provider: 'person-outline',
  review: 'star-outline',
  message: 'chatbubble-outline',
  booking: 'ticket-outline',
};

export const ReportCard = memo(function ReportCard({ report, timeLabel }) {
  const navigation = useNavigation();
  const { t, formatDetails } = useLocalization();
  const { id, targetType, category, details, content, resolution } = report;
  const excerpt = details || content.text;

  return (
    <Card onPress={() => navigation.navigate('ReportDetail', { reportId: id })}>
      <Row gap="sm">
        <Row flex={1} gap="md" align="start">
          <IconTile icon={TARGET_ICONS[targetType]} tone={resolution ? 'neutral' : 'warning'} />
          <Stack flex={1} gap="sm">
            <Stack>
              <Text variant="subheading">{t(`reports.categories.${category}`)}</Text>
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {formatDetails([t(`reports.targetTypes.${targetType}`), content.authorName ?? t('common.deletedUser')])}
              </Text>
            </Stack>
            {excerpt ? (
              <Text isUserText variant="label" numberOfLines={2}>
                {excerpt}
              </Text>
            ) : null}
            <Row gap="xs" isWrapping>
              <Badge icon="time-outline" label={timeLabel} />
              {resolution ? <Badge tone="success" label={t(`reports.resolutions.${resolution}.outcome`)} /> : null}
            </Row>
          </Stack>
        </Row>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
});
