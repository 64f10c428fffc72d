import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { FormScrollView } from './FormScrollView';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ThemedRefreshControl } from './ThemedRefreshControl';
import { useStatusBarBackdrop } from './useStatusBarBackdrop';

/** The bottom inset that a self-scrolling body adds to its content, so that it scrolls under the home indicator. */
export const BodyInsetContext = createContext(0);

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
  const bottomInset = footer ? 0 : insets.bottom;
  const bodyInset = isEdgeToEdge && banner ? 0 : bottomInset;
  const bannerSlot = banner ? (
    <View style={[styles.banner, isEdgeToEdge && { paddingBottom: bottomInset }]}>{banner}</View>
  ) : null;

  return (
    <KeyboardSafeView style={{ paddingTop: isEdgeToEdge ? 0 : insets.top, backgroundColor: colors[background] }}>
      {header}
      {isEdgeToEdge ? null : bannerSlot}
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          {...scrollProps}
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
        </FormScrollView>
      ) : (
        <View style={styles.fixedBody}>
          <BodyInsetContext value={bodyInset}>{children}</BodyInsetContext>
        </View>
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
