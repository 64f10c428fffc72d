import { RefreshControl } from 'react-native';

import { useTheme } from '../context/ThemeContext';

/** Forwards all other props, because Android's ScrollView passes itself to its refresh control as `children`. */
export function ThemedRefreshControl({ isRefreshing = false, ...controlProps }) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
