import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, SPACING } from '../constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Has no horizontal padding: it sits in a ListCard or a Sheet. `leading` and `trailing` take any node. */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  isDanger,
  hasChevron = Boolean(onPress) && !isDanger,
  style,
  ...viewProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress && (() => onPress())} style={[styles.row, style]} {...viewProps}>
      {icon ? <IconTile icon={icon} size={36} tone={isDanger ? 'danger' : 'info'} /> : leading}
      <Stack flex={1}>
        <Text variant="subheading" color={isDanger ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text color="textMuted" align="end" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textMuted" /> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACING.md,
  },
  value: { maxWidth: '40%' },
});
