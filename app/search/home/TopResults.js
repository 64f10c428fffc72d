import { useNavigation } from '@react-navigation/native';

import { AsyncContent, Button, CardSkeleton, SectionHeader, Stack } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { NoResults } from '../results/NoResults';
import { ResultCard } from '../results/ResultCard';
import { useSearch } from '../SearchProvider';
import { useSearchResults } from '../useSearchResults';

const MAX_CARD_COUNT = 3;

export function TopResults() {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { spotCode, filters, listingsQuery } = useSearch();
  const { results, awayResults } = useSearchResults(filters);
  const allResults = [...results, ...awayResults];
  const showResults = () => navigation.navigate('Results');

  return (
    <Stack gap="xs">
      <SectionHeader
        title={t('search.home.coachesAtSpot', { spot: t(`catalog.spots.${spotCode}`) })}
        action={{ label: t('common.seeAll'), onPress: showResults }}
      />
      <AsyncContent isCompact state={listingsQuery} skeleton={<CardSkeleton />}>
        {() => (
          <Stack gap="md">
            {allResults.length === 0 ? <NoResults isCompact /> : null}
            {allResults.slice(0, MAX_CARD_COUNT).map((result) => (
              <ResultCard key={result.listing.providerId} result={result} />
            ))}
            {allResults.length > MAX_CARD_COUNT ? (
              <Button variant="secondary" label={t('search.home.allCoaches')} onPress={showResults} />
            ) : null}
          </Stack>
        )}
      </AsyncContent>
    </Stack>
  );
}
