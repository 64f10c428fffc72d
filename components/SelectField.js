import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADII, SPACING } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { useTheme } from '../context/ThemeContext';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A field that opens a picker. Pass `isExpanded` when the picker opens inline, below the field. */
export function SelectField({
  label,
  value,
  placeholder,
  subtitle,
  icon,
  onPress,
  isExpanded,
  error,
  hint,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { formatList } = useLocalization();
  const text = value || placeholder;
  const inlineChevron = isExpanded ? 'chevron-up' : 'chevron-down';

  return (
    <Stack gap="xs">
      <Touchable
        aria-label={formatList([label, text].filter(Boolean))}
        aria-expanded={isExpanded}
        accessibilityHint={error || subtitle}
        onPress={() => onPress()}
        style={[styles.field, { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.border }]}
        {...touchableProps}
      >
        {icon ? <Icon name={icon} /> : null}
        <Stack flex={1}>
          {label ? (
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          ) : null}
          {text ? (
            <Text variant="subheading" weight={subtitle ? 'medium' : 'regular'} color={value ? 'text' : 'textMuted'}>
              {text}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <Icon name={isExpanded === undefined ? 'chevron-forward' : inlineChevron} size={18} />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
});
