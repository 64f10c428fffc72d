import { useCallback, useState } from 'react';

import { AsyncList, EmptyState, ListCard, Stack, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { getCoastDate } from '../../../functions/domain/coastTime';
import { useNow } from '../../../hooks/useNow';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { CheckboxRow } from './CheckboxRow';
import { DayField } from './DayField';
import { useWeatherSlots } from './useWeatherSlots';
import { WeatherCallFooter } from './WeatherCallFooter';
import { WeatherCallSheet } from './WeatherCallSheet';
import { getWeatherImpact } from './weatherImpact';
import { WeatherSlotCard } from './WeatherSlotCard';

export function WeatherCallForm({ initialDate, onDeclared }) {
  const { t } = useLocalization();
  const now = useNow();
  const [date, setDate] = useState(initialDate);
  const [selectedSlotIds, setSelectedSlotIds] = useState([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const slots = useWeatherSlots(date, now);
  const openSlots = slots.data.filter(({ closedAt }) => !closedAt);
  const impact = getWeatherImpact(openSlots.filter(({ id }) => selectedSlotIds.includes(id)));
  const isWholeDay = impact.slotIds.length === openSlots.length;

  const toggleSlot = useCallback((slotId) => {
    setSelectedSlotIds((ids) => (ids.includes(slotId) ? ids.filter((id) => id !== slotId) : [...ids, slotId]));
  }, []);

  const listHeader = (
    <Stack gap="md">
      <Text color="textMuted">{t('dashboard.weather.explanation')}</Text>
      <DayField date={date} today={getCoastDate(now)} onChange={setDate} />
      {openSlots.length > 0 ? (
        <ListCard>
          <CheckboxRow
            title={t('dashboard.weather.wholeDay')}
            value={t('dashboard.weather.slotCount', { count: openSlots.length })}
            isChecked={isWholeDay}
            onPress={() => setSelectedSlotIds(isWholeDay ? [] : openSlots.map(({ id }) => id))}
          />
        </ListCard>
      ) : null}
    </Stack>
  );

  return (
    <AppScreen
      header={<BackHeader title={t('dashboard.weather.title')} />}
      footer={openSlots.length > 0 ? <WeatherCallFooter impact={impact} onPress={() => setIsConfirming(true)} /> : null}
      isScrollable={false}
    >
      <AsyncList
        state={slots}
        header={listHeader}
        empty={
          <EmptyState
            icon="cloud-outline"
            title={t('dashboard.weather.empty.title')}
            message={t('dashboard.weather.empty.message')}
          />
        }
        renderItem={({ item }) => (
          <WeatherSlotCard slot={item} isSelected={selectedSlotIds.includes(item.id)} onToggle={toggleSlot} />
        )}
      />
      {isConfirming ? (
        <WeatherCallSheet
          date={date}
          liveImpact={impact}
          onDeclared={onDeclared}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </AppScreen>
  );
}
