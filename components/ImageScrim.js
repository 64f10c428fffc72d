import { useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { IMAGE_SCRIM_OPACITY } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

const FADE_HEIGHT = 56;

/** An SVG layer that darkens the top `height` units of an image for white text, then fades out. */
export function ImageScrim({ x = 0, y = 0, width = '100%', height }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const totalHeight = height + FADE_HEIGHT;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={height / totalHeight} stopColor={colors.imageScrim} stopOpacity={IMAGE_SCRIM_OPACITY} />
          <Stop offset={1} stopColor={colors.imageScrim} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect x={x} y={y} width={width} height={totalHeight} fill={`url(#${gradientId})`} />
    </>
  );
}
