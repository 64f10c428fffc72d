import { Banner, Card, IconTile, Row, SectionHeader, Stack, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { ReportedItem } from './ReportedItem';

export function ReportContent({ report }) {
  const { t } = useLocalization();
  const { targetType, category, details, resolution, resolutionReason } = report;

  return (
    <>
      {resolution ? (
        <Banner tone="success" title={t(`reports.resolutions.${resolution}.outcome`)} message={resolutionReason} />
      ) : null}
      <Card gap="md">
        <Row gap="md">
          <IconTile icon="flag-outline" tone="warning" />
          <Stack flex={1}>
            <Text variant="caption" color="textMuted">
              {t('reports.detail.category')}
            </Text>
            <Text variant="subheading">{t(`reports.categories.${category}`)}</Text>
          </Stack>
        </Row>
        {details ? <Text isUserText>{details}</Text> : <Text color="textMuted">{t('reports.detail.noDetails')}</Text>}
      </Card>
      <SectionHeader title={t(`reports.detail.itemTitles.${targetType}`)} />
      <ReportedItem report={report} />
    </>
  );
}
