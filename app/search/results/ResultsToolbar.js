import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { OptionSheet, Row, Text, TextLink } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { SORT_ORDERS } from '../../../functions/domain/search';
import { useSearch } from '../SearchProvider';

export function ResultsToolbar({ resultCount }) {
  const { t } = useLocalization();
  const { filters, sortOrder, setSortOrder } = useSearch();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const sortLabel = t(`search.results.sortOrders.${sortOrder}`);

  return (
    <Row gap="md" justify="between" style={styles.toolbar}>
      <Text aria-live="polite" variant="caption" color="textMuted">
        {filters.fromDate
          ? t('search.results.openCoaches', { count: resultCount })
          : t('search.coaches', { count: resultCount })}
      </Text>
      <TextLink
        variant="label"
        icon="swap-vertical"
        label={sortLabel}
        aria-label={t('search.results.sortLabel', { order: sortLabel })}
        onPress={() => setIsSortSheetOpen(true)}
      />
      <OptionSheet
        isVisible={isSortSheetOpen}
        title={t('search.results.sortTitle')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`search.results.sortOrders.${value}`) }))}
        value={sortOrder}
        onSelect={setSortOrder}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg },
});
