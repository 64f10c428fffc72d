import { StyleSheet } from 'react-native';

import {
  Avatar,
  Card,
  Cover,
  Divider,
  KeyValueRow,
  ListCard,
  ListRow,
  Row,
  Stack,
  StarRating,
  Text,
} from '../../../components';
import { RADII } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';

function ReportedBooking({ content: { authorName, text, start, status, depositEgp, refundEgp } }) {
  const { t, formatDateTime, formatMoney } = useLocalization();
  return (
    <ListCard>
      <ListRow leading={<Avatar name={authorName} />} title={authorName ?? t('common.deletedUser')} subtitle={text} />
      <KeyValueRow label={t('reports.detail.start')} value={formatDateTime(new Date(start))} />
      <KeyValueRow label={t('reports.detail.status')} value={t(`catalog.bookingStatuses.${status}`)} />
      <KeyValueRow label={t('reports.detail.deposit')} value={formatMoney(depositEgp)} />
      {refundEgp > 0 ? <KeyValueRow label={t('reports.detail.refunded')} value={formatMoney(refundEgp)} /> : null}
    </ListCard>
  );
}

function ReportedReply({ reply }) {
  const { t } = useLocalization();
  return (
    <>
      <Divider />
      <Stack gap="xs">
        <Text variant="caption" weight="medium" color="textMuted">
          {t('reports.detail.reply')}
        </Text>
        <Text isUserText>{reply}</Text>
      </Stack>
    </>
  );
}

function ReportedText({ content }) {
  const { t } = useLocalization();
  const { authorName, text, photoUrl, coverUrl, stars, reply } = content;

  return (
    <Card gap="md">
      {coverUrl ? <Cover photoUrl={coverUrl} style={styles.cover} /> : null}
      <Row gap="md">
        <Avatar name={authorName} photoUrl={photoUrl} size={photoUrl ? 88 : 44} />
        <Stack flex={1}>
          <Text variant="subheading">{authorName ?? t('common.deletedUser')}</Text>
          <Text variant="caption" color="textMuted">
            {t('reports.detail.itemCaption')}
          </Text>
        </Stack>
      </Row>
      {stars ? <StarRating value={stars} /> : null}
      {text ? <Text isUserText>{text}</Text> : <Text color="textMuted">{t('reports.detail.noText')}</Text>}
      {reply ? <ReportedReply reply={reply} /> : null}
    </Card>
  );
}

/** Shows the report's copy of the item, which is all that a verifier can read of it. */
export function ReportedItem({ report: { targetType, content } }) {
  return targetType === 'booking' ? <ReportedBooking content={content} /> : <ReportedText content={content} />;
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, borderRadius: RADII.field },
});
