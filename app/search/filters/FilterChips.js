import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useSearch } from '../SearchProvider';
import { FilterSheet } from './FilterSheet';
import { listActiveFilters } from './listActiveFilters';

const SHORTCUT_SECTION_NAMES = ['dates', 'languages', 'level', 'price', 'providerTypes'];

/** A removable chip per active filter, followed by a shortcut to each unused one. */
export function FilterChips() {
  const localization = useLocalization();
  const { t } = localization;
  const { filters, setFilters } = useSearch();
  const [openSectionName, setOpenSectionName] = useState(null);
  const activeFilters = listActiveFilters(filters, localization);
  const unusedSectionNames = SHORTCUT_SECTION_NAMES.filter((name) =>
    activeFilters.every(({ sectionName }) => sectionName !== name),
  );

  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {activeFilters.map(({ label, resetValues }) => (
          <Chip key={label} label={label} onRemove={() => setFilters({ ...filters, ...resetValues })} />
        ))}
        {unusedSectionNames.map((name) => (
          <Chip key={name} label={t(`search.filters.names.${name}`)} onPress={() => setOpenSectionName(name)} />
        ))}
      </ScrollView>
      {openSectionName ? <FilterSheet sectionName={openSectionName} onClose={() => setOpenSectionName(null)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
