import { View } from 'react-native';

import { RADII } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** One placeholder block. Compose blocks inside a SkeletonGroup, which pulses and labels them. */
export function Skeleton({ width = '100%', height = 14, radius = RADII.badge }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}
