import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, Icon, Stack, Text, Touchable } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { FilterButton } from '../filters/FilterButton';
import { listActiveFilters } from '../filters/listActiveFilters';
import { useSearch } from '../SearchProvider';

export function SearchCard() {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t, formatDetails } = localization;
  const { spotCode, filters } = useSearch();
  const spotName = t(`catalog.spots.${spotCode}`);
  const filterLabels = listActiveFilters(filters, localization).map(({ label }) => label);
  const summary = formatDetails(
    filterLabels.length > 0 ? filterLabels : [t('search.filters.anyDates'), t('search.filters.anyLevel')],
  );

  return (
    <Card padding="sm" style={styles.card}>
      <Touchable
        aria-label={t('search.home.changeSpot', { spot: spotName })}
        accessibilityHint={summary}
        onPress={() => navigation.navigate('Spots')}
        style={styles.spotButton}
      >
        <Icon name="search" size={22} color="primary" />
        <Stack flex={1}>
          <Text variant="subheading" numberOfLines={1}>
            {spotName}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {summary}
          </Text>
        </Stack>
      </Touchable>
      <FilterButton onApplied={() => navigation.navigate('Results')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingEnd: SPACING.md },
  spotButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.sm },
});
