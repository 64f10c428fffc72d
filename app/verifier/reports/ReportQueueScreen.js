import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AsyncList, EmptyState, Header, SegmentedControl } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useQuery } from '../../../hooks/useQuery';
import { AppScreen } from '../../shared/AppScreen';
import { useRelativeDates } from '../../shared/useRelativeDates';
import { ReportCard } from './ReportCard';

const REPORT_STATUSES = ['open', 'resolved'];

export function ReportQueueScreen() {
  const { t } = useLocalization();
  const { formatRelativeDateTime } = useRelativeDates();
  const [status, setStatus] = useState('open');
  const reports = useQuery('listReports', { status });
  const toggleStatus = () => setStatus(status === 'open' ? 'resolved' : 'open');

  return (
    <AppScreen header={<Header isLarge title={t('reports.queue.title')} />} isScrollable={false}>
      <SegmentedControl
        options={REPORT_STATUSES.map((value) => ({ value, label: t(`reports.queue.statuses.${value}`) }))}
        value={status}
        onChange={setStatus}
        style={styles.segments}
      />
      <AsyncList
        key={status}
        state={reports}
        renderItem={({ item }) => <ReportCard report={item} timeLabel={formatRelativeDateTime(item.createdAt)} />}
        empty={
          <EmptyState
            icon="flag-outline"
            title={t(`reports.queue.emptyTitles.${status}`)}
            message={t(`reports.queue.emptyMessages.${status}`)}
            action={{ label: t(`reports.queue.emptyActions.${status}`), onPress: toggleStatus }}
          />
        }
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
