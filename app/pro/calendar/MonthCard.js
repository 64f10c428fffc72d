import { StyleSheet, View } from 'react-native';

import { Card, MonthCalendar, MonthSwitcher, Row, Text } from '../../../components';
import { RADII, SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useTheme } from '../../../context/ThemeContext';
import { isAwayOnDate } from '../../../functions/domain/availability';
import { addDaysToDate, getMonth, getMonthRange, listDates } from '../../../functions/domain/coastTime';
import { MAX_DAYS_AHEAD } from '../../../functions/domain/limits';

const DOTS = [
  { name: 'open', color: 'accent', matchesSlot: (slot) => slot.status === 'open' },
  { name: 'booked', color: 'primary', matchesSlot: (slot) => slot.booked > 0 },
  { name: 'closed', color: 'danger', matchesSlot: (slot) => slot.status === 'slot_closed' },
];

function LegendItem({ name, markerStyle }) {
  const { t } = useLocalization();
  return (
    <Row gap="xs">
      <View style={[styles.marker, markerStyle]} />
      <Text variant="caption" color="textMuted">
        {t(`calendar.legend.${name}`)}
      </Text>
    </Row>
  );
}

function Legend() {
  const { colors } = useTheme();
  const awayColors = { backgroundColor: colors.warningSoft, borderColor: colors.warning };
  return (
    <Row aria-hidden justify="center" isWrapping style={styles.legend}>
      {DOTS.map(({ name, color }) => (
        <LegendItem key={name} name={name} markerStyle={{ backgroundColor: colors[color] }} />
      ))}
      <LegendItem name="away" markerStyle={[styles.awayMarker, awayColors]} />
    </Row>
  );
}

/** Shows the month of `selectedDate`, so paging selects a date in the new month. `isCollapsed` hides the grid. */
export function MonthCard({ provider, slots, today, selectedDate, isCollapsed, onSelectDate }) {
  const { t, formatList } = useLocalization();
  const month = getMonth(selectedDate);
  const { fromDate, toDate } = getMonthRange(month);
  const maxDate = addDaysToDate(today, MAX_DAYS_AHEAD);

  function getMark(date) {
    const daySlots = slots.filter((slot) => slot.date === date);
    const dots = DOTS.filter(({ matchesSlot }) => daySlots.some(matchesSlot));
    const isAway = isAwayOnDate(provider, date);
    const labels = dots.map(({ name }) => t(`calendar.legend.${name}`));
    return {
      dots: dots.map(({ color }) => color),
      isAway,
      hint: isAway ? t('calendar.legend.away') : formatList(labels),
    };
  }

  function selectMonth(nextMonth) {
    onSelectDate(nextMonth === getMonth(today) ? today : getMonthRange(nextMonth).fromDate);
  }

  if (isCollapsed) {
    return (
      <Card padding="xs">
        <MonthSwitcher month={month} maxDate={maxDate} onMonthChange={selectMonth} />
      </Card>
    );
  }

  return (
    <Card padding="xs">
      <MonthCalendar
        month={month}
        onMonthChange={selectMonth}
        today={today}
        maxDate={maxDate}
        marks={Object.fromEntries(listDates(fromDate, toDate).map((date) => [date, getMark(date)]))}
        selectedDate={selectedDate}
        onSelectDate={onSelectDate}
      />
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md, padding: SPACING.sm },
  marker: { width: 8, height: 8, borderRadius: RADII.pill },
  awayMarker: { width: 12, height: 12, borderWidth: StyleSheet.hairlineWidth },
});
