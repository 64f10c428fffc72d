import { StyleSheet, View } from 'react-native';

import { RADII } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** `progress` runs from 0 to 1. `label` is the accessibility label. */
export function ProgressBar({ progress, label }) {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
});
