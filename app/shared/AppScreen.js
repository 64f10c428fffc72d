import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { IsScreenFocusedContext, Screen } from '../../components';
import { useIsOnline } from '../../context/NetworkContext';
import { useTheme } from '../../context/ThemeContext';
import { OfflineBanner } from './OfflineBanner';

/**
 * The root of every screen: a `Screen` with the offline banner and the status bar. `offlineHint` tells what still
 * works offline. `hasDarkTop` is for a screen that draws artwork or a dark ground under the status bar.
 */
export function AppScreen({ offlineHint, hasDarkTop, ...screenProps }) {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { isDark } = useTheme();

  return (
    <IsScreenFocusedContext value={isFocused}>
      {isFocused ? <StatusBar style={isDark || hasDarkTop ? 'light' : 'dark'} /> : null}
      <Screen banner={isOnline ? null : <OfflineBanner hint={offlineHint} />} {...screenProps} />
    </IsScreenFocusedContext>
  );
}
