import { useState } from 'react';

import { AsyncList, Card, EmptyState, Row, Stack, StarRating, Text } from '../../../components';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { combineQueries } from '../../../hooks/combineQueries';
import { useQuery } from '../../../hooks/useQuery';
import { ReportSheet } from '../../reports/ReportSheet';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { OwnReview } from './OwnReview';
import { ReplySheet } from './ReplySheet';

function RatingCard({ provider: { ratingAvg, ratingCount } }) {
  const { t, formatRating } = useLocalization();
  return (
    <Card>
      <Row gap="lg">
        <Text variant="display">{formatRating(ratingAvg)}</Text>
        <Stack flex={1} gap="xs" align="start">
          <StarRating value={ratingAvg} size={18} />
          <Text variant="label" color="textMuted">
            {t('dashboard.reviews.count', { count: ratingCount })}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function ProviderReviewsScreen({ navigation }) {
  const { uid: providerId } = useAuth();
  const { t } = useLocalization();
  const reviews = useQuery('listReviews', { providerId });
  const state = { ...reviews, ...combineQueries({ provider: useQuery('getProvider', { providerId }), reviews }) };
  const [replyTarget, setReplyTarget] = useState(null);
  const [reportTarget, setReportTarget] = useState(null);
  const { provider } = state.data;

  return (
    <AppScreen header={<BackHeader title={t('dashboard.reviews.title')} />} isScrollable={false}>
      <AsyncList
        state={state}
        items={reviews.data}
        header={provider?.ratingCount > 0 ? <RatingCard provider={provider} /> : null}
        empty={
          <EmptyState
            icon="star-outline"
            title={t('dashboard.reviews.empty.title')}
            message={t('dashboard.reviews.empty.message')}
            action={{
              label: t('dashboard.openCalendar'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Calendar' }),
            }}
          />
        }
        renderItem={({ item }) => (
          <OwnReview
            review={item}
            providerName={provider.displayName}
            onReply={setReplyTarget}
            onReport={setReportTarget}
          />
        )}
      />
      {replyTarget ? <ReplySheet review={replyTarget} onClose={() => setReplyTarget(null)} /> : null}
      {reportTarget ? (
        <ReportSheet targetType="review" targetId={reportTarget.id} onClose={() => setReportTarget(null)} />
      ) : null}
    </AppScreen>
  );
}
