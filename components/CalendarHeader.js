import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { listDates } from '../functions/domain/coastTime';
import { MonthSwitcher } from './MonthSwitcher';
import { Row } from './Row';
import { Text } from './Text';

/** Any Monday to Sunday: only the weekday names are used. */
const REFERENCE_WEEK = listDates('2024-01-01', '2024-01-07');

export function CalendarHeader(switcherProps) {
  const { formatWeekdayInitial } = useLocalization();
  return (
    <View>
      <MonthSwitcher {...switcherProps} />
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
