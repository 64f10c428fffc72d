import { useEffect, useState } from 'react';
import { Animated, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, RADII, SPACING } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { useTheme } from '../context/ThemeContext';
import { FormScrollView } from './FormScrollView';
import { KeyboardSafeView } from './KeyboardSafeView';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

const GUTTER = 20;
const BODY_PADDING = SPACING.sm;

export function SheetPanel({ title, subtitle, action, footer, onClose, children }) {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const { translateY, scrimOpacity, panHandlers } = useSheetMotion(onClose);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isBodyClipped = contentHeight - BODY_PADDING > viewportHeight;

  // KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <KeyboardSafeView>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: scrimOpacity, backgroundColor: colors.scrim }]} />
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => onClose()}
        style={[styles.scrim, { minHeight: insets.top + MIN_TARGET_SIZE }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { paddingBottom: insets.bottom + SPACING.md, backgroundColor: colors.surface, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.header} {...panHandlers}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          {title ? <SectionHeader title={title} action={action} style={styles.title} /> : null}
          {subtitle ? (
            <Text color="textMuted" style={styles.subtitle}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <FormScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          {children}
        </FormScrollView>
        {footer ? (
          <View style={[styles.footer, { borderColor: isBodyClipped ? colors.border : colors.surface }]}>{footer}</View>
        ) : null}
      </Animated.View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, outlineWidth: 0, outlineStyle: 'solid' },
  panel: { flexShrink: 1, borderTopStartRadius: RADII.sheet, borderTopEndRadius: RADII.sheet },
  header: { minHeight: SPACING.xl, paddingHorizontal: GUTTER },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: SPACING.sm, borderRadius: RADII.pill },
  title: { minHeight: MIN_TARGET_SIZE },
  subtitle: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
  body: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: BODY_PADDING },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm, borderTopWidth: 1 },
});
