import { StyleSheet, View } from 'react-native';

import { RADII } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Text } from './Text';

const MAX_COUNT = 9;

export function CountBadge({ count, style }) {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary, outlineColor: colors.surface }, style]}>
      <Text variant="small" color="onPrimary" align="center" maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    outlineWidth: 2,
    outlineStyle: 'solid',
  },
});
