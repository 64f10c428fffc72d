import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Banner, SectionHeader, Stack } from '../../../components';
import { MIN_TARGET_SIZE } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { isAwayOnDate } from '../../../functions/domain/availability';
import { addDaysToDate } from '../../../functions/domain/coastTime';

export function DayHeader({ provider, date, today, daySlots, onEditAwayPeriod }) {
  const navigation = useNavigation();
  const { t, formatDate, formatDateRange } = useLocalization();
  // Includes yesterday, because an unscanned booking can be cancelled until 24 hours after its start.
  const canCallOff = date >= addDaysToDate(today, -1) && daySlots.some(({ closedAt }) => !closedAt);
  const weatherAction = {
    icon: 'cloud-outline',
    label: t('dashboard.weather.title'),
    onPress: () => navigation.navigate('WeatherCall', { date }),
  };

  return (
    <Stack>
      <SectionHeader title={formatDate(date)} action={canCallOff ? weatherAction : null} style={styles.title} />
      {isAwayOnDate(provider, date) ? (
        <Banner
          tone="warning"
          icon="airplane-outline"
          message={t('calendar.away.period', { period: formatDateRange(provider.awayFrom, provider.awayUntil) })}
          action={{ label: t('calendar.away.change'), onPress: onEditAwayPeriod }}
        />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TARGET_SIZE },
});
