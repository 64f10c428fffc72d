import { StyleSheet, View } from 'react-native';

import { TONES } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'info', size = 44 }) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
