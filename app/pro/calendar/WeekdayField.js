import { StyleSheet } from 'react-native';

import { Row, Stack, Text, Touchable } from '../../../components';
import { MIN_TARGET_SIZE, RADII } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useTheme } from '../../../context/ThemeContext';
import { ISO_WEEKDAYS } from '../../../functions/domain/catalog';
import { addDaysToDate } from '../../../functions/domain/coastTime';

/** Any Sunday: only the names of the following weekdays are used. */
const REFERENCE_SUNDAY = '2023-12-31';

function WeekdayToggle({ isoWeekday, isChecked, onPress }) {
  const { colors } = useTheme();
  const { formatWeekday, formatWeekdayInitial } = useLocalization();
  const date = addDaysToDate(REFERENCE_SUNDAY, isoWeekday);
  const checkedStyle = { backgroundColor: colors.primarySoft, borderColor: colors.primary };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={formatWeekday(date)}
      onPress={onPress}
      style={[styles.toggle, isChecked ? checkedStyle : { borderColor: colors.border }]}
    >
      <Text
        weight={isChecked ? 'medium' : 'regular'}
        color={isChecked ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={1.5}
      >
        {formatWeekdayInitial(date)}
      </Text>
    </Touchable>
  );
}

export function WeekdayField({ value, onChange }) {
  const { t } = useLocalization();

  function toggleWeekday(isoWeekday) {
    onChange(
      value.includes(isoWeekday) ? value.filter((other) => other !== isoWeekday) : [...value, isoWeekday].sort(),
    );
  }

  return (
    <Stack gap="sm">
      <Text variant="subheading">{t('calendar.add.weekdays')}</Text>
      <Row role="group" aria-label={t('calendar.add.weekdays')} gap="xs" justify="between">
        {ISO_WEEKDAYS.map((isoWeekday) => (
          <WeekdayToggle
            key={isoWeekday}
            isoWeekday={isoWeekday}
            isChecked={value.includes(isoWeekday)}
            onPress={() => toggleWeekday(isoWeekday)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Seven toggles cannot each be 44 points wide on a 320-point screen.
  toggle: {
    flex: 1,
    minWidth: 0,
    maxWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
