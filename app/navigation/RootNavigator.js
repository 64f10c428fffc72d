import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { useCache, usePreferences } from '../../context/StoresContext';
import { useTheme } from '../../context/ThemeContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { PushSync } from '../notices/PushSync';
import { SearchProvider } from '../search/SearchProvider';
import { AUTH_SCREENS, SCREENS_BY_ROLE } from './screens';

const Stack = createNativeStackNavigator();

const LINKING_CONFIG = {
  initialRouteName: 'Tabs',
  screens: { ProviderProfile: 'providers/:providerId', BookingDetail: 'bookings/:bookingId' },
};

/** Makes a link or notification for another booking or provider open a new screen instead of reusing the current one. */
function getRouteId({ params }) {
  return params?.bookingId ?? params?.offerId ?? params?.providerId;
}

function renderScreens(screensByName) {
  return Object.entries(screensByName).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} getId={getRouteId} />
  ));
}

function getInitialRouteName({ uid, role, hasSkippedWelcome }) {
  if (uid && !role) return 'RoleChoice';
  return role || hasSkippedWelcome ? 'Tabs' : 'Welcome';
}

export function RootNavigator({ navigationRef }) {
  const { device } = useServices();
  const { uid, role } = useAuth();
  const { hasSkippedWelcome } = usePreferences();
  const { colors } = useTheme();
  const { isRtl } = useLocalization();
  const isMotionReduced = useReducedMotion();
  const signOutCount = useCache((cache) => cache.signOutCount);
  const linking = useMemo(
    () => ({
      prefixes: [device.createLink('')],
      config: LINKING_CONFIG,
      // After a sign-out, the link that launched the app belongs to the previous user.
      getInitialURL: signOutCount > 0 ? () => null : undefined,
    }),
    [device, signOutCount],
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors],
  );
  const screenRole = role ?? 'rider';

  return (
    // A navigator reads `initialRouteName` only on mount, so a sign-out remounts it.
    <NavigationContainer
      key={signOutCount}
      ref={navigationRef}
      linking={linking}
      theme={theme}
      direction={isRtl ? 'rtl' : 'ltr'}
    >
      <SearchProvider>
        <Stack.Navigator
          initialRouteName={getInitialRouteName({ uid, role, hasSkippedWelcome })}
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          {/* A new key drops the open screens. It stays the same when a guest signs in as a rider, who keeps their selection. */}
          <Stack.Group navigationKey={screenRole}>{renderScreens(SCREENS_BY_ROLE[screenRole])}</Stack.Group>
          {role ? null : renderScreens(AUTH_SCREENS)}
        </Stack.Navigator>
      </SearchProvider>
      {role ? <PushSync /> : null}
    </NavigationContainer>
  );
}
