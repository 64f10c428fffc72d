import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, RADII, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Touchable } from './Touchable';

/** `padding` and `gap` are SPACING keys. `padding="none"` clips edge-to-edge content to the rounded corners. */
export function Card({ onPress, isSelected, padding = 'lg', gap, style, children, ...viewProps }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      aria-selected={isSelected}
      style={[
        styles.card,
        padding === 'none' && styles.clipped,
        { padding: SPACING[padding], gap: SPACING[gap], backgroundColor: colors.surface },
        style,
      ]}
      {...viewProps}
    >
      {children}
      {isSelected ? <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.primary }]} /> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, boxShadow: CARD_SHADOW },
  clipped: { overflow: 'hidden' },
  outline: { borderRadius: RADII.card, borderWidth: 1.5, pointerEvents: 'none' },
});
