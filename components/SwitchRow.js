import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { ListRow } from './ListRow';

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ title, subtitle, value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={title}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      hasChevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            aria-label={title}
            value={value}
            thumbColor={colors.onImage}
            activeThumbColor={colors.onImage}
            trackColor={{ false: colors.borderStrong, true: colors.tick }}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
