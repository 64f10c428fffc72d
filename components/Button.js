import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADII, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { DisabledReason } from './DisabledReason';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onPrimary', background: 'primary' },
  secondary: { color: 'text', background: 'surface', border: 'border' },
  soft: { color: 'primary', background: 'primarySoft' },
  danger: { color: 'onPrimary', background: 'danger' },
  dangerOutline: { color: 'danger', background: 'surface', border: 'border' },
  text: { color: 'primary', background: 'transparent' },
  dangerText: { color: 'danger', background: 'transparent' },
  apple: { color: 'onInverse', background: 'inverse' },
  onImage: { color: 'onImage', background: 'onImageSoft' },
};

/** A filled button states an amount, which must stay legible while it is disabled, so it turns grey and does not fade. */
const FILLED_VARIANTS = ['primary', 'danger'];
const DISABLED_FILL = { color: 'textMuted', background: 'border' };

/**
 * A `disabledReason` disables the button and is shown above it; with an explicit `disabled` it is shown only while
 * that is true. `style` positions the button together with that caption.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  disabledReason,
  disabled = Boolean(disabledReason),
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const hasDisabledFill = disabled && FILLED_VARIANTS.includes(variant);
  const { color, background, border = 'transparent' } = hasDisabledFill ? DISABLED_FILL : VARIANTS[variant];

  return (
    <Stack gap="sm" style={style}>
      <DisabledReason reason={disabled && disabledReason} />
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        disabled={disabled || isLoading}
        onPress={() => onPress()}
        style={[
          styles.button,
          isCompact && styles.compact,
          (isLoading || hasDisabledFill) && styles.opaque,
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
        {...touchableProps}
      >
        {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
        {icon && !isLoading ? <Icon name={icon} color={color} /> : null}
        <Text variant={isCompact ? 'body' : 'subheading'} weight="medium" color={color} align="center">
          {label}
        </Text>
      </Touchable>
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADII.field },
  opaque: { opacity: 1 },
});
