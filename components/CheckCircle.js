import { Circle, Path, Svg } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext';

export function CheckCircle({ size, fill }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={12} fill={fill} />
      <Path
        d="M6.8 12.6l3.5 3.7 6.9-8.4"
        fill="none"
        stroke={colors.onImage}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
