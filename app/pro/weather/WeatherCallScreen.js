import { useState } from 'react';

import { Button } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { AppScreen } from '../../shared/AppScreen';
import { SuccessMessage } from '../../shared/SuccessMessage';
import { WeatherCallForm } from './WeatherCallForm';

export function WeatherCallScreen({ navigation, route }) {
  const { t, formatMoney } = useLocalization();
  const [declaredImpact, setDeclaredImpact] = useState(null);
  if (!declaredImpact) return <WeatherCallForm initialDate={route.params.date} onDeclared={setDeclaredImpact} />;

  const { slotIds, refundEgp } = declaredImpact;
  return (
    <AppScreen footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <SuccessMessage
        title={t('dashboard.weather.doneTitle', { count: slotIds.length })}
        message={
          refundEgp > 0
            ? t('dashboard.weather.doneMessage', { amount: formatMoney(refundEgp) })
            : t('dashboard.weather.doneWithoutRefunds')
        }
      />
    </AppScreen>
  );
}
