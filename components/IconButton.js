import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADII } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { useTheme } from '../context/ThemeContext';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { foreground: 'text', background: 'transparent' },
  soft: { foreground: 'primary', background: 'primarySoft', borderRadius: RADII.field },
  outline: { foreground: 'text', background: 'surface', border: 'border' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  onImage: { foreground: 'text', background: 'surface' },
};

/** `label` is the accessibility label. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = 22,
  badgeCount,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const { foreground, background, border = 'transparent', borderRadius = RADII.pill } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={badgeCount ? t('components.labelWithCount', { label, badgeCount }) : label}
      onPress={() => onPress()}
      style={[styles.button, { borderRadius, backgroundColor: colors[background], borderColor: colors[border] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color ?? foreground} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
  badge: { position: 'absolute', top: -5, end: -5 },
});
