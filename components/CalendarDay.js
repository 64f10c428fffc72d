import { StyleSheet, View } from 'react-native';

import { RADII } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { useTheme } from '../context/ThemeContext';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 38;

function getTextColor({ isEndpoint, isInRange, isDisabled, isAway, isToday }) {
  if (isEndpoint) return 'onPrimary';
  if (isAway) return 'warning';
  if (isDisabled) return 'textDisabled';
  return isInRange || isToday ? 'primary' : 'text';
}

/** The `dayComponent` of MonthCalendar, which computes its `marking`. */
export function CalendarDay({ date, marking, onPress }) {
  const { colors } = useTheme();
  const { formatLongDate } = useLocalization();
  const { dots = [], hint, isAway, isDisabled, isToday, isInRange, isRangeStart, isRangeEnd } = marking;
  const isEndpoint = isRangeStart || isRangeEnd;

  return (
    <Touchable
      aria-label={formatLongDate(date.dateString)}
      aria-selected={isInRange}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {isInRange ? (
        <View
          style={[
            styles.range,
            { start: isRangeStart ? '50%' : 0, end: isRangeEnd ? '50%' : 0, backgroundColor: colors.primarySoft },
          ]}
        />
      ) : null}
      <View
        style={[
          styles.circle,
          isToday && { borderWidth: 1, borderColor: colors.primary },
          isAway && { backgroundColor: colors.warningSoft },
          isEndpoint && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          color={getTextColor({ ...marking, isEndpoint })}
          weight={isDisabled ? 'regular' : 'medium'}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
        <Row style={styles.dots}>
          {dots.map((color) => (
            <View key={color} style={[styles.dot, { backgroundColor: colors[isEndpoint ? 'onPrimary' : color] }]} />
          ))}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven columns cannot each be 44 points wide on a 320-point screen. The text colour marks a disabled day.
  cell: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', minWidth: 0, opacity: 1 },
  range: { position: 'absolute', height: CIRCLE_SIZE },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
  },
  dots: { position: 'absolute', bottom: 4, gap: 2 },
  dot: { width: 5, height: 5, borderRadius: RADII.pill },
});
