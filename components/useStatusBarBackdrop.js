import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** Returns a `backdrop` that keeps a light status bar legible once edge-to-edge content has scrolled under it. */
export function useStatusBarBackdrop(isEnabled) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  if (!isEnabled) return {};

  return {
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.lg),
    },
    backdrop: isScrolled ? (
      <View style={[styles.backdrop, { height: insets.top, backgroundColor: colors.imageScrim }]} />
    ) : null,
  };
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, start: 0, end: 0 },
});
