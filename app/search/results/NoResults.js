import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { DEFAULT_FILTERS } from '../../../functions/domain/search';
import { useSearch } from '../SearchProvider';

export function NoResults({ isCompact }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { spotCode, setFilters, listingsQuery } = useSearch();
  const nextStep =
    listingsQuery.data.length > 0
      ? { action: { label: t('search.results.clearFilters'), onPress: () => setFilters(DEFAULT_FILTERS) } }
      : {
          message: t('search.results.noListings'),
          action: { label: t('search.results.chooseOtherSpot'), onPress: () => navigation.navigate('Spots') },
        };

  return (
    <EmptyState
      icon="search"
      spotCode={spotCode}
      isCompact={isCompact}
      title={t('search.results.noMatches')}
      {...nextStep}
    />
  );
}
