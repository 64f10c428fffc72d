import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { addDaysToDate, getMonth, getMonthRange, listDates } from '../functions/domain/coastTime';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** Any Monday to Sunday: only the weekday names are used. */
const REFERENCE_WEEK = listDates('2024-01-01', '2024-01-07');

export function CalendarHeader({ month, minDate, maxDate, onMonthChange }) {
  const { t, formatMonth, formatWeekdayInitial } = useLocalization();
  const { fromDate, toDate } = getMonthRange(month);
  return (
    <View>
      <Row justify="between">
        <IconButton
          icon="chevron-back"
          label={t('components.calendar.previousMonth')}
          disabled={fromDate <= minDate}
          onPress={() => onMonthChange(getMonth(addDaysToDate(fromDate, -1)))}
        />
        <Text role="heading" aria-live="polite" variant="subheading" align="center">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('components.calendar.nextMonth')}
          disabled={toDate >= maxDate}
          onPress={() => onMonthChange(getMonth(addDaysToDate(toDate, 1)))}
        />
      </Row>
      <Row aria-hidden>
        {REFERENCE_WEEK.map((date) => (
          <Text key={date} variant="caption" color="textMuted" align="center" style={styles.weekday}>
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, paddingBottom: SPACING.xs },
});
