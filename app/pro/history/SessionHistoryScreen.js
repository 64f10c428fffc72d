import { useState } from 'react';

import { AsyncList, Card, EmptyState, MonthSwitcher, Stack } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { getCoastDate, getMonth } from '../../../functions/domain/coastTime';
import { useNow } from '../../../hooks/useNow';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { SessionGroup } from '../dashboard/SessionGroup';
import { MonthlySummaryCard } from './MonthlySummaryCard';
import { useSessionHistory } from './useSessionHistory';

export function SessionHistoryScreen({ navigation }) {
  const { t, formatLongDate } = useLocalization();
  const now = useNow();
  const today = getCoastDate(now);
  const [month, setMonth] = useState(getMonth(today));
  const history = useSessionHistory(month, now);

  return (
    <AppScreen header={<BackHeader title={t('dashboard.history.title')} />} isScrollable={false}>
      <AsyncList
        state={history}
        header={
          <Stack gap="md">
            <Card padding="xs">
              <MonthSwitcher month={month} maxDate={today} onMonthChange={setMonth} />
            </Card>
            {history.summary ? <MonthlySummaryCard summary={history.summary} /> : null}
          </Stack>
        }
        empty={
          <EmptyState
            icon="stats-chart-outline"
            title={t('dashboard.history.empty.title')}
            message={t('dashboard.history.empty.message')}
            action={{
              label: t('dashboard.openCalendar'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Calendar' }),
            }}
          />
        }
        renderItem={({ item }) => <SessionGroup title={formatLongDate(item.date)} sessions={item.sessions} now={now} />}
      />
    </AppScreen>
  );
}
