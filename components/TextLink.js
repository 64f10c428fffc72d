import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextLink({ label, onPress, icon, color = 'primary', variant = 'body', style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.link, style]} {...touchableProps}>
      {icon ? <Icon name={icon} size={17} color={color} /> : null}
      <Text variant={variant} weight="medium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
});
