import { useId } from 'react';
import { View } from 'react-native';
import { Defs, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext';
import { VerticalGradient } from './VerticalGradient';

const SKY_COLORS = ['#2B6CB0', '#3E9BE0'];

export function Logo({ size = 44 }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: size / 4, overflow: 'hidden' }}>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Defs>
          <VerticalGradient id={gradientId} colors={SKY_COLORS} />
        </Defs>
        <Rect width={120} height={120} fill={`url(#${gradientId})`} />
        <Path d="M46 92L30.5 41M46 92L90.5 66.5" stroke={colors.onImage} strokeWidth={2} strokeLinecap="round" />
        <Path
          transform="translate(65.5 41.5) rotate(23) scale(0.82)"
          d="M-40 16C-36-32 36-32 40 16C26-5-26-5-40 16Z"
          fill={colors.onImage}
        />
        <Path d="M0 94C20 84 34 86 56 93S98 100 120 88V120H0Z" fill={colors.accent} />
      </Svg>
    </View>
  );
}
