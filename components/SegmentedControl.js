import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, RADII, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` are `{ value, label }`. */
export function SegmentedControl({ options, value, onChange, style }) {
  const { colors } = useTheme();
  return (
    <Row role="tablist" align="stretch" style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, options.length > 2 ? styles.contentWidth : styles.equalWidth]}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised, boxShadow: CARD_SHADOW }]}
            >
              <Text align="center" color={isSelected ? 'text' : 'textMuted'} weight={isSelected ? 'medium' : 'regular'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.button },
  target: { padding: SPACING.xs },
  equalWidth: { flex: 1 },
  // A third of a 320-point screen is narrower than some one-word labels.
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 38,
    padding: SPACING.xs,
    borderRadius: RADII.button - SPACING.xs,
  },
});
