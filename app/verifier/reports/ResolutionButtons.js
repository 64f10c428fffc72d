import { useState } from 'react';

import { Button, ButtonRow, DisabledReason, OptionSheet } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { getReportResolutions } from '../../../functions/domain/reports';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { ResolutionSheet } from './ResolutionSheet';

const UPHOLDING_OPTIONS = {
  record_attendance: { icon: 'checkmark-circle-outline' },
  refund_deposit: { icon: 'cash-outline' },
  remove_content: { icon: 'trash-outline', isDanger: true },
  remove_reply: { icon: 'chatbubble-outline', isDanger: true },
  reject_provider: { icon: 'ban-outline', isDanger: true },
};

export function ResolutionButtons({ report }) {
  const { t } = useLocalization();
  const offlineReason = useOfflineReason();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const resolutions = getReportResolutions(report);
  const options = resolutions
    .filter((value) => value !== 'dismiss')
    .map((value) => ({ value, label: t(`reports.resolutions.${value}.label`), ...UPHOLDING_OPTIONS[value] }));

  return (
    <>
      <DisabledReason reason={offlineReason} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('reports.resolutions.dismiss.label')}
          disabled={Boolean(offlineReason)}
          onPress={() => setOpenSheetName('dismiss')}
        />
        <Button
          label={t('reports.detail.actions')}
          disabled={Boolean(offlineReason)}
          onPress={() => setOpenSheetName('menu')}
        />
      </ButtonRow>
      <OptionSheet
        isVisible={openSheetName === 'menu'}
        title={t('reports.detail.actions')}
        options={options}
        onSelect={setOpenSheetName}
        onClose={closeSheet}
      />
      {resolutions.map((resolution) => (
        <ResolutionSheet
          key={resolution}
          isVisible={openSheetName === resolution}
          isDestructive={UPHOLDING_OPTIONS[resolution]?.isDanger}
          report={report}
          resolution={resolution}
          onClose={closeSheet}
        />
      ))}
    </>
  );
}
