import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { getLayoutEdge, getScriptEdge, getTextAlignmentStyle } from '../../components/textDirection';
import { MIN_TARGET_SIZE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { useTheme } from '../../context/ThemeContext';

const MAX_FONT_SCALE = 2;
const BORDER_WIDTH = 1;
const VERTICAL_INSET = (MIN_TARGET_SIZE - TYPOGRAPHY.body.lineHeight) / 2;

/** A text input that grows with its text. */
export function MessageInput({ value, placeholder, onChangeText }) {
  const { colors, isDark } = useTheme();
  const { t, isRtl } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const singleLineHeight = TYPOGRAPHY.body.lineHeight * Math.min(fontScale, MAX_FONT_SCALE) + 2 * VERTICAL_INSET;

  return (
    <TextInput
      multiline
      aria-label={t('chat.composer.label')}
      value={value}
      placeholder={placeholder}
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        { color: colors.text, borderColor: isFocused ? colors.primary : colors.border },
        // An empty multiline input would otherwise grow with a placeholder that wraps.
        !value && { height: singleLineHeight },
        getTextAlignmentStyle(getScriptEdge(value) ?? getLayoutEdge('start', isRtl)),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 128,
    paddingHorizontal: SPACING.lg,
    paddingTop: VERTICAL_INSET - BORDER_WIDTH,
    paddingBottom: VERTICAL_INSET - BORDER_WIDTH,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: BORDER_WIDTH,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
