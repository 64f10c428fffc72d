import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { RADII } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** `size` includes the quiet zone that scanners need. `label` is the accessibility label. */
export function QrCode({ value, label, size = 216 }) {
  const { colors } = useTheme();
  const quietZone = Math.round(size * 0.09);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { padding: quietZone, backgroundColor: colors.qrBackground }]}
    >
      <QRCode
        value={value}
        size={size - 2 * quietZone}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADII.field },
});
