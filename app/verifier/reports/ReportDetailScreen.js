import { AsyncContent, Badge, Button, EmptyState, ListSkeleton } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useQuery } from '../../../hooks/useQuery';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { ReportContent } from './ReportContent';
import { ResolutionButtons } from './ResolutionButtons';

const STATUS_TONES = { open: 'warning', resolved: 'success' };

function ReportHeader({ report }) {
  const { t, formatDateTime } = useLocalization();
  return (
    <BackHeader
      title={t('reports.detail.title')}
      subtitle={report && formatDateTime(report.createdAt)}
      trailing={
        report && <Badge tone={STATUS_TONES[report.status]} label={t(`reports.detail.statuses.${report.status}`)} />
      }
    />
  );
}

function ReportFooter({ report, onBack }) {
  const { t } = useLocalization();
  if (report.status === 'open') return <ResolutionButtons report={report} />;
  return <Button label={t('reports.detail.backToQueue')} onPress={onBack} />;
}

export function ReportDetailScreen({ navigation, route }) {
  const { t } = useLocalization();
  const query = useQuery('getReport', { reportId: route.params.reportId });

  return (
    <AppScreen
      header={<ReportHeader report={query.data} />}
      footer={query.data && <ReportFooter report={query.data} onBack={navigation.goBack} />}
    >
      <AsyncContent
        state={query}
        skeleton={<ListSkeleton count={2} />}
        empty={
          <EmptyState
            icon="flag-outline"
            tone="neutral"
            title={t('reports.detail.missing.title')}
            message={t('reports.detail.missing.message')}
            action={{ label: t('reports.detail.backToQueue'), onPress: navigation.goBack }}
          />
        }
      >
        {(report) => <ReportContent report={report} />}
      </AsyncContent>
    </AppScreen>
  );
}
