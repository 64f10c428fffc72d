import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';
import { Cover } from './Cover';
import { Text } from './Text';

const OVERLAP_HEIGHT = 28;

/**
 * The image header of a `<Screen isEdgeToEdge>`. `children` are drawn on the image below the title, and `overlap`
 * straddles its lower edge. `minHeight` excludes the status bar. `actionsWidth` keeps the kite clear of buttons
 * drawn over the end edge.
 */
export function HeroHeader({ spotCode, photoUrl, overline, title, overlap, minHeight = 212, actionsWidth, children }) {
  const insets = useSafeAreaInsets();
  const [titleHeight, setTitleHeight] = useState(0);
  const paddingTop = Math.max(insets.top + SPACING.sm, SPACING.lg);

  return (
    <View>
      <Cover
        spotCode={spotCode}
        photoUrl={photoUrl}
        scrimHeight={title ? paddingTop + titleHeight : insets.top / 2}
        focusInsets={actionsWidth && { top: insets.top, end: actionsWidth }}
        style={[styles.cover, { paddingTop, minHeight: minHeight + insets.top }]}
      >
        {title ? (
          <View onLayout={({ nativeEvent }) => setTitleHeight(nativeEvent.layout.height)} style={styles.titles}>
            {overline ? (
              <Text color="onImage" numberOfLines={2}>
                {overline}
              </Text>
            ) : null}
            <Text role="heading" variant="title" color="onImage" numberOfLines={3}>
              {title}
            </Text>
          </View>
        ) : null}
        {children}
      </Cover>
      {overlap ? <View style={styles.overlap}>{overlap}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: OVERLAP_HEIGHT + SPACING.lg },
  titles: { maxWidth: '76%' },
  overlap: { marginTop: -OVERLAP_HEIGHT, paddingHorizontal: SPACING.lg },
});
