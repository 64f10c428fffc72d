import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `onRemove` the whole chip is the remove button, because its cross alone is too small a target. */
export function Chip({ label, icon, isSelected = false, onPress, onRemove, role = 'button', ...touchableProps }) {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const isActive = isSelected || Boolean(onRemove);
  const color = isActive ? 'primary' : 'text';
  const selectionProps =
    role === 'radio' || role === 'checkbox' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };

  return (
    <Touchable
      role={role}
      aria-label={onRemove ? t('components.removeItem', { label }) : label}
      onPress={() => (onRemove ?? onPress)()}
      style={styles.target}
      {...selectionProps}
      {...touchableProps}
    >
      <Row
        gap="xs"
        justify="center"
        style={[
          styles.chip,
          {
            backgroundColor: isActive ? colors.primarySoft : colors.surface,
            borderColor: isActive ? colors.primary : colors.border,
          },
        ]}
      >
        {icon ? <Icon name={icon} size={16} color={color} /> : null}
        <Text variant="label" color={color} weight={isActive ? 'medium' : 'regular'}>
          {label}
        </Text>
        {onRemove ? <Icon name="close" size={16} color={color} /> : null}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
    borderWidth: 1,
  },
});
