import { StyleSheet } from 'react-native';

import { RADII, SPACING, TONES } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon, isOnImage }) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[isOnImage ? 'surface' : background] }]}>
      {icon ? <Icon name={icon} size={14} color={color} /> : null}
      <Text variant="small" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.badge },
});
