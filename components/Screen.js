import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ThemedRefreshControl } from './ThemedRefreshControl';
import { useStatusBarBackdrop } from './useStatusBarBackdrop';

/**
 * A scrollable body is padded and spaces its children. Pass `isScrollable={false}` for a body that scrolls itself, such
 * as an AsyncList: it gets no padding. `isEdgeToEdge` draws the body under the status bar, also without padding.
 */
export function Screen({
  header,
  banner,
  footer,
  isScrollable = true,
  isEdgeToEdge,
  onRefresh,
  isRefreshing,
  scrollRef,
  background = 'background',
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { scrollProps, backdrop } = useStatusBarBackdrop(isEdgeToEdge);
  const bodyInset = footer ? 0 : insets.bottom;
  const bannerSlot = banner ? (
    <View style={[styles.banner, isEdgeToEdge && { bottom: bodyInset }]}>{banner}</View>
  ) : null;

  return (
    <KeyboardSafeView style={{ paddingTop: isEdgeToEdge ? 0 : insets.top, backgroundColor: colors[background] }}>
      {header}
      {isEdgeToEdge ? null : bannerSlot}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh ? <ThemedRefreshControl isRefreshing={isRefreshing} onRefresh={onRefresh} /> : undefined
          }
          contentContainerStyle={[
            styles.content,
            !isEdgeToEdge && styles.padded,
            { paddingBottom: bodyInset + SPACING.xl },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedBody, { paddingBottom: bodyInset }, contentStyle]}>{children}</View>
      )}
      {backdrop}
      {isEdgeToEdge ? bannerSlot : null}
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: insets.bottom + SPACING.md, backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1 },
  padded: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  fixedBody: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
});
