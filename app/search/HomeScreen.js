import { StyleSheet } from 'react-native';

import { HeroHeader, Stack } from '../../components';
import { SPACING } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { NextBookingCard } from '../bookings/NextBookingCard';
import { AppScreen } from '../shared/AppScreen';
import { SearchCard } from './home/SearchCard';
import { SpotCarousel } from './home/SpotCarousel';
import { TopResults } from './home/TopResults';
import { useGreeting } from './home/useGreeting';
import { useSearch } from './SearchProvider';

export function HomeScreen() {
  const { t } = useLocalization();
  const { spotCode, listingsQuery } = useSearch();
  const greeting = useGreeting();

  return (
    <AppScreen isEdgeToEdge hasDarkTop onRefresh={listingsQuery.refresh} isRefreshing={listingsQuery.isRefreshing}>
      <HeroHeader spotCode={spotCode} overline={greeting} title={t('search.home.title')} overlap={<SearchCard />} />
      <Stack gap="sm" style={styles.sections}>
        <NextBookingCard />
        <SpotCarousel />
        <TopResults />
      </Stack>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
