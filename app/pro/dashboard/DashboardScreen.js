import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AsyncList, Banner, Card, EmptyState, ListSkeleton, Stack } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { addDaysToDate, getCoastDate } from '../../../functions/domain/coastTime';
import { useNow } from '../../../hooks/useNow';
import { AppScreen } from '../../shared/AppScreen';
import { DashboardHero } from './DashboardHero';
import { DashboardSections } from './DashboardSections';
import { SessionGroup } from './SessionGroup';
import { useDashboard } from './useDashboard';

function NoComingSessions() {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <Card padding="xs" style={styles.inset}>
      <EmptyState
        isCompact
        icon="calendar-outline"
        title={t('dashboard.noComingSessions.title')}
        message={t('dashboard.noComingSessions.message')}
        action={{ label: t('dashboard.openCalendar'), onPress: () => navigation.navigate('Calendar') }}
      />
    </Card>
  );
}

export function DashboardScreen() {
  const { t, formatError, formatLongDate } = useLocalization();
  const now = useNow();
  const state = useDashboard(now);
  const { data: dashboard, secondaryError, refresh } = state;
  const tomorrow = addDaysToDate(getCoastDate(now), 1);

  const errorBanner = secondaryError && (
    <Banner
      tone="danger"
      message={formatError(secondaryError)}
      action={{ label: t('common.retry'), onPress: refresh }}
    />
  );
  const sections = dashboard && (
    <Stack gap="md">
      <DashboardSections dashboard={dashboard} now={now} errorBanner={errorBanner} />
    </Stack>
  );

  function renderDay({ item: { date, sessions } }) {
    const title = date === tomorrow ? t('dashboard.tomorrow') : formatLongDate(date);
    return <SessionGroup title={title} sessions={sessions} now={now} style={styles.inset} />;
  }

  return (
    <AppScreen isEdgeToEdge hasDarkTop isScrollable={false}>
      <AsyncList
        isEdgeToEdge
        isCompact
        state={state}
        items={dashboard?.comingDays}
        header={<DashboardHero provider={dashboard?.provider} now={now} overlap={sections} />}
        skeleton={<ListSkeleton style={styles.inset} />}
        empty={dashboard?.hasSchedule ? <NoComingSessions /> : null}
        renderItem={renderDay}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACING.lg },
});
