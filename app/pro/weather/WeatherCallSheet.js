import { useState } from 'react';

import { DividedList, KeyValueRow } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';

export function WeatherCallSheet({ date, liveImpact, onDeclared, onClose }) {
  const { api, device } = useServices();
  const { t, formatLongDate, formatMoney, formatNumber } = useLocalization();
  // `liveImpact` shrinks as the server closes each slot, so the sheet keeps the figures that were confirmed.
  const [confirmedImpact, setConfirmedImpact] = useState(null);
  const impact = confirmedImpact ?? liveImpact;
  const { slotIds, riderCount, refundEgp } = impact;
  const amount = formatMoney(refundEgp);

  const declaration = useAction(async () => {
    setConfirmedImpact(impact);
    await api.callFunction('declareBadWeather', { slotIds });
    device.haptics.notifySuccess();
    onDeclared(impact);
  });

  return (
    <ActionConfirmationSheet
      action={declaration}
      isDestructive
      title={t('dashboard.weather.confirmTitle', { count: slotIds.length })}
      message={t('dashboard.weather.confirmMessage', { date: formatLongDate(date) })}
      confirmLabel={refundEgp > 0 ? t('dashboard.weather.confirm', { amount }) : t('dashboard.weather.callOff')}
      cancelLabel={t('dashboard.weather.keep')}
      onClose={onClose}
    >
      <DividedList>
        <KeyValueRow label={t('dashboard.weather.affectedRiders')} value={formatNumber(riderCount)} />
        <KeyValueRow label={t('dashboard.weather.refundTotal')} value={amount} isEmphasized />
      </DividedList>
    </ActionConfirmationSheet>
  );
}
