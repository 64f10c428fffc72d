import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** `action` is `{ label, onPress }`. `isUserText` aligns `message` by its own script. */
export function Banner({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  isUserText,
  action,
  trailing,
  style,
}) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError && (message ?? title));

  return (
    <Row
      gap="md"
      align={action ? 'start' : 'center'}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={color} />
      <Stack flex={1}>
        <View accessible role={isError ? 'alert' : undefined} aria-live={isError ? 'off' : 'polite'}>
          {title ? (
            <Text variant="label" weight="medium" color={color}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="label" color={color} isUserText={isUserText}>
              {message}
            </Text>
          ) : null}
        </View>
        {action ? (
          <TextLink icon="arrow-forward" {...action} variant="label" color={color} style={styles.action} />
        ) : null}
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.field },
  action: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
