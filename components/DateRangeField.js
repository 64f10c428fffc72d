import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { useTheme } from '../context/ThemeContext';
import { getMonth } from '../functions/domain/coastTime';
import { MonthCalendar } from './MonthCalendar';
import { Row } from './Row';
import { SelectField } from './SelectField';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

/**
 * Expands a calendar inline, so it works inside a Sheet. `value` is `{ fromDate, toDate }` or null. The first tap
 * already reports a one-day range, so `onChange` never receives half a range.
 */
export function DateRangeField({
  value,
  onChange,
  today,
  maxDate,
  marks,
  placeholder,
  isInitiallyExpanded,
  ...fieldProps
}) {
  const { colors } = useTheme();
  const { t, formatDateRange } = useLocalization();
  const initialMonth = getMonth(value?.fromDate || today);
  const [visibleMonth, setVisibleMonth] = useState(isInitiallyExpanded ? initialMonth : null);
  const [anchorDate, setAnchorDate] = useState(null);
  const isExpanded = visibleMonth !== null;
  const isChoosingEnd = anchorDate !== null && anchorDate === value?.fromDate;

  function expandCalendar() {
    setVisibleMonth(initialMonth);
  }

  function collapseCalendar() {
    setVisibleMonth(null);
    setAnchorDate(null);
  }

  function selectDate(date) {
    if (isChoosingEnd && date >= anchorDate) {
      onChange({ fromDate: anchorDate, toDate: date });
      collapseCalendar();
    } else {
      onChange({ fromDate: date, toDate: date });
      setAnchorDate(date);
    }
  }

  return (
    <Stack gap="sm">
      <SelectField
        icon="calendar-outline"
        value={value?.fromDate ? formatDateRange(value.fromDate, value.toDate) : null}
        placeholder={placeholder ?? t('components.calendar.chooseDates')}
        isExpanded={isExpanded}
        onPress={isExpanded ? collapseCalendar : expandCalendar}
        {...fieldProps}
      />
      {isExpanded ? (
        <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }]}>
          <MonthCalendar
            month={visibleMonth}
            onMonthChange={setVisibleMonth}
            today={today}
            minDate={today}
            maxDate={maxDate}
            marks={marks}
            selectedRange={value}
            onSelectDate={selectDate}
          />
          <Row gap="md" justify="between" style={styles.instructions}>
            <Text aria-live="polite" variant="caption" color="textMuted">
              {isChoosingEnd ? t('components.calendar.chooseLastDay') : t('components.calendar.chooseFirstDay')}
            </Text>
            <TextLink label={t('common.done')} onPress={collapseCalendar} />
          </Row>
        </View>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.field, borderWidth: 1 },
  instructions: { paddingStart: SPACING.lg, paddingEnd: SPACING.md },
});
