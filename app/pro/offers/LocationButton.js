import { useState } from 'react';

import { Banner, Button } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';

const FAILURE_STATUSES = ['denied', 'blocked', 'unavailable'];

export function LocationButton({ onLocate }) {
  const { device } = useServices();
  const { t } = useLocalization();
  const [status, setStatus] = useState(null);

  async function requestPosition() {
    setStatus('locating');
    const result = await device.location.getPosition({ shouldPrompt: true, isPrecise: true });
    setStatus(result.status);
    if (result.position) onLocate(result.position);
  }

  return (
    <>
      <Button
        isCompact
        variant="soft"
        icon="navigate-outline"
        label={t('offers.meetingPoint.useLocation')}
        isLoading={status === 'locating'}
        onPress={requestPosition}
      />
      {FAILURE_STATUSES.includes(status) ? (
        <Banner
          tone="warning"
          message={t(`offers.meetingPoint.locationFailures.${status}`)}
          action={status === 'blocked' ? { label: t('common.openSettings'), onPress: device.openSettings } : null}
        />
      ) : null}
    </>
  );
}
