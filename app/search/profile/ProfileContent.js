import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AsyncList, CardSkeleton, EmptyState, HeroHeader, SectionHeader, Stack, Text } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useQuery } from '../../../hooks/useQuery';
import { AppScreen } from '../../shared/AppScreen';
import { getCoverSpotCode } from '../../shared/getCoverSpotCode';
import { useSearch } from '../SearchProvider';
import { AwayCard } from './AwayCard';
import { BookingFooter } from './BookingFooter';
import { OfferList } from './OfferList';
import { ProfileReview } from './ProfileReview';
import { ProfileSummary } from './ProfileSummary';
import { ProfileTopBar } from './ProfileTopBar';
import { useOfferSelection } from './useOfferSelection';

const COVER_HEIGHT = 140;
const TOP_BAR_ACTIONS_WIDTH = 104;
const OPAQUE_BAR_SCROLL_OFFSET = 32;

function ProfileOverview({ provider, selection }) {
  const { t } = useLocalization();
  return (
    <>
      <HeroHeader
        photoUrl={provider.coverUrl}
        spotCode={getCoverSpotCode(provider.id)}
        minHeight={COVER_HEIGHT}
        actionsWidth={TOP_BAR_ACTIONS_WIDTH}
      />
      <ProfileSummary provider={provider} />
      <Stack gap="md" style={styles.sections}>
        <AwayCard provider={provider} />
        <OfferList provider={provider} selection={selection} />
      </Stack>
      <Stack gap="xs" style={styles.sections}>
        <SectionHeader title={t('profile.reviews.title')} />
        <Text variant="caption" color="textMuted">
          {t('profile.reviews.explanation')}
        </Text>
      </Stack>
    </>
  );
}

/** The loaded profile: one virtualized list whose header is the overview and whose rows are the reviews. */
export function ProfileContent({ provider, offers }) {
  const { t } = useLocalization();
  const { canBook } = useSearch();
  const reviewsQuery = useQuery('listReviews', { providerId: provider.id });
  const selection = useOfferSelection({ providerId: provider.id, offers });
  const [isScrolled, setIsScrolled] = useState(false);
  const { selectedOffer, slotPickerParams } = selection;

  return (
    <AppScreen
      isEdgeToEdge
      isScrollable={false}
      hasDarkTop={!isScrolled}
      header={<ProfileTopBar provider={provider} isOpaque={isScrolled} />}
      footer={
        canBook && selectedOffer ? (
          <BookingFooter priceEgp={selectedOffer.priceEgp} slotPickerParams={slotPickerParams} />
        ) : null
      }
    >
      <AsyncList
        isEdgeToEdge
        state={reviewsQuery}
        header={<ProfileOverview provider={provider} selection={selection} />}
        renderItem={({ item }) => <ProfileReview review={item} providerName={provider.displayName} />}
        skeleton={<CardSkeleton hasCover={false} style={styles.skeleton} />}
        empty={<EmptyState isCompact icon="star-outline" title={t('profile.reviews.emptyTitle')} />}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_BAR_SCROLL_OFFSET)}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  skeleton: { paddingHorizontal: SPACING.lg },
});
