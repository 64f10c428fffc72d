import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Button } from './Button';
import { Cover } from './Cover';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

function Illustration({ spotCode, icon, tone }) {
  const { colors } = useTheme();
  return (
    <View style={styles.illustration}>
      <Cover spotCode={spotCode} style={styles.scene} />
      {icon ? (
        <View style={[styles.iconFrame, { backgroundColor: colors.background }]}>
          <IconTile icon={icon} tone={tone} size={48} />
        </View>
      ) : null}
    </View>
  );
}

/** `action` holds Button props. `isCompact` shows only the icon in place of the artwork, for use inside a section. */
export function EmptyState({ title, message, action, icon, tone, spotCode = 'lahami-bay', isCompact, children }) {
  return (
    <Stack gap="md" align="center" justify="center" style={isCompact ? styles.compact : styles.full}>
      {isCompact ? (
        <IconTile icon={icon ?? 'sunny-outline'} tone={tone} size={52} />
      ) : (
        <Illustration spotCode={spotCode} icon={icon} tone={tone} />
      )}
      <Stack gap={isCompact ? 'xs' : 'sm'} style={styles.text}>
        {title ? (
          <Text role="heading" variant={isCompact ? 'subheading' : 'heading'} align="center">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={isCompact ? 'label' : 'body'} color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action ? (
        <Button variant={isCompact ? 'soft' : 'primary'} isCompact={isCompact} style={styles.action} {...action} />
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  full: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  compact: { padding: SPACING.lg },
  illustration: { marginBottom: SPACING.sm },
  scene: { width: 168, height: 168, borderRadius: 46 },
  iconFrame: { position: 'absolute', bottom: -SPACING.sm, end: -SPACING.md, padding: SPACING.xs, borderRadius: 18 },
  text: { width: '100%', maxWidth: 320 },
  action: { minWidth: 140, maxWidth: '100%', marginTop: SPACING.sm },
});
