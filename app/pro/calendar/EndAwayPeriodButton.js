import { useState } from 'react';

import { Button } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';

/** Stays mounted when `isAway` turns false, because the live provider changes before `clearAwayPeriod` returns. */
export function EndAwayPeriodButton({ isAway, onDone }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearing = useAction(async () => {
    await api.callFunction('clearAwayPeriod', {});
    onDone({ title: t('calendar.away.ended') });
  });

  return (
    <>
      {isAway ? (
        <Button variant="secondary" label={t('calendar.away.end')} onPress={() => setIsConfirming(true)} />
      ) : null}
      <ActionConfirmationSheet
        isVisible={isConfirming}
        action={clearing}
        title={t('calendar.away.endTitle')}
        message={t('calendar.away.endMessage')}
        confirmLabel={t('calendar.away.endConfirm')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
