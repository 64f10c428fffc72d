import { Children, createContext, use } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { FONT_FAMILIES, TYPOGRAPHY } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { useTheme } from '../context/ThemeContext';
import { getLayoutEdge, getScriptEdge, getTextAlignmentStyle } from './textDirection';

const MAX_FONT_SCALES = { display: 1.3, title: 1.4, heading: 1.7 };
const DEFAULT_MAX_FONT_SCALE = 2;
const MIN_ARABIC_LINE_HEIGHT_RATIO = 1.45;

const IsNestedContext = createContext(false);

function getPlainText(children) {
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

/** Arabic descends further than Latin: the `lineHeight` of a heading would clip the dots below a final yeh. */
function getArabicLineHeightStyle(variant, style) {
  const { fontSize, lineHeight } = StyleSheet.flatten([TYPOGRAPHY.body, TYPOGRAPHY[variant], style]);
  return { lineHeight: Math.max(lineHeight, Math.round(fontSize * MIN_ARABIC_LINE_HEIGHT_RATIO)) };
}

/**
 * `color` is a palette token and `weight` a key of FONT_FAMILIES. `isUserText` aligns by the text's own script unless
 * `align` ('start', 'center' or 'end') is set. A nested Text inherits what it does not set.
 */
export function Text({ variant, color, weight, align, isUserText, style, children, ...textProps }) {
  const { colors } = useTheme();
  const { isRtl } = useLocalization();
  const isNested = use(IsNestedContext);
  const scriptEdge = isUserText && !align ? getScriptEdge(getPlainText(children)) : undefined;
  const edge = scriptEdge ?? getLayoutEdge(align ?? 'start', isRtl);

  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
        style={[
          !isNested && [TYPOGRAPHY.body, { color: colors.text, flexShrink: 1 }, getTextAlignmentStyle(edge)],
          TYPOGRAPHY[variant],
          color && { color: colors[color] },
          weight && { fontFamily: FONT_FAMILIES[weight] },
          style,
          isRtl && !isNested && getArabicLineHeightStyle(variant, style),
        ]}
        {...textProps}
      >
        {children}
      </NativeText>
    </IsNestedContext>
  );
}
