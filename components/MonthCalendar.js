import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { getMonthRange, listDates } from '../functions/domain/coastTime';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

// The library reads its theme once and its locale from a global, so it only lays out the grid. CalendarHeader and
// CalendarDay draw everything that depends on the theme or the locale.
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const EmptyHeader = () => null;

/**
 * `month` is 'YYYY-MM' and dates are 'YYYY-MM-DD'. Pass `selectedDate` or `selectedRange` (`{ fromDate, toDate }`).
 * `marks` maps a date to `{ dots: [colour token], isAway, isDisabled, hint }`. It has no background of its own.
 */
export function MonthCalendar({
  month,
  onMonthChange,
  today,
  minDate,
  maxDate,
  selectedDate,
  selectedRange,
  marks = {},
  onSelectDate,
}) {
  const { fromDate, toDate } = selectedRange ?? { fromDate: selectedDate, toDate: selectedDate };
  const monthRange = getMonthRange(month);

  function getMarking(date) {
    const mark = marks[date] ?? {};
    return {
      ...mark,
      isDisabled: mark.isDisabled || date < minDate || date > maxDate,
      isToday: date === today,
      isInRange: date >= fromDate && date <= toDate,
      isRangeStart: date === fromDate,
      isRangeEnd: date === toDate,
    };
  }

  return (
    <View>
      <CalendarHeader month={month} minDate={minDate} maxDate={maxDate} onMonthChange={onMonthChange} />
      <Calendar
        key={month}
        current={monthRange.fromDate}
        firstDay={1}
        hideExtraDays
        disableMonthChange
        theme={GRID_THEME}
        style={styles.grid}
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        markedDates={Object.fromEntries(
          listDates(monthRange.fromDate, monthRange.toDate).map((date) => [date, getMarking(date)]),
        )}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Overrides the library's padding, which would offset the columns from CalendarHeader's weekdays.
  grid: { paddingLeft: 0, paddingRight: 0 },
});
