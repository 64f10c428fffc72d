import { StyleSheet } from 'react-native';

import { AsyncList, CardSkeleton, SectionHeader, Stack, Text } from '../../components';
import { SPACING } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { FilterButton } from './filters/FilterButton';
import { FilterChips } from './filters/FilterChips';
import { NoResults } from './results/NoResults';
import { ResultCard } from './results/ResultCard';
import { ResultsToolbar } from './results/ResultsToolbar';
import { useSearch } from './SearchProvider';
import { useSearchResults } from './useSearchResults';

function AwayHeading() {
  const { t } = useLocalization();
  return (
    <Stack gap="xs" style={styles.awayHeading}>
      <SectionHeader title={t('search.results.awayTitle')} />
      <Text variant="label" color="textMuted">
        {t('search.results.awayMessage')}
      </Text>
    </Stack>
  );
}

export function ResultsScreen() {
  const { t, formatDateRange, formatDetails } = useLocalization();
  const { spotCode, filters, sortOrder, listingsQuery } = useSearch();
  const { results, awayResults } = useSearchResults(filters);
  const hasOnlyAwayResults = results.length === 0 && awayResults.length > 0;
  const subtitle = formatDetails([
    filters.fromDate ? formatDateRange(filters.fromDate, filters.toDate) : t('search.filters.anyDates'),
    t('common.riders', { count: filters.riders }),
  ]);

  const header = (
    <>
      <BackHeader title={t(`catalog.spots.${spotCode}`)} subtitle={subtitle} trailing={<FilterButton />} />
      <FilterChips />
    </>
  );

  return (
    <AppScreen header={header} isScrollable={false}>
      {results.length > 0 ? <ResultsToolbar resultCount={results.length} /> : null}
      <AsyncList
        // New criteria remount the list, which resets its scroll offset.
        key={JSON.stringify([spotCode, filters, sortOrder])}
        state={listingsQuery}
        items={[...results, ...awayResults]}
        keyExtractor={({ listing }) => listing.providerId}
        renderItem={({ item }) => (
          <>
            {item === awayResults[0] ? <AwayHeading /> : null}
            <ResultCard result={item} />
          </>
        )}
        initialNumToRender={5}
        skeleton={<CardSkeleton count={3} style={styles.skeleton} />}
        header={hasOnlyAwayResults ? <NoResults isCompact /> : null}
        empty={<NoResults />}
        contentContainerStyle={styles.list}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  skeleton: { marginTop: SPACING.sm },
  awayHeading: { paddingVertical: SPACING.md },
});
