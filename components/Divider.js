import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';

export function Divider({ isDashed }) {
  const { colors } = useTheme();
  if (!isDashed) return <View style={[styles.line, { backgroundColor: colors.border }]} />;

  // iOS dashes only a border that is uniform on all sides, so a full border is clipped to its top edge.
  return (
    <View style={styles.line}>
      <View style={[styles.dashes, { borderColor: colors.textDisabled }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 1, alignSelf: 'stretch', overflow: 'hidden' },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', opacity: 0.6 },
});
