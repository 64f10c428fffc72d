import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { AppProviders } from '../../app/AppProviders';
import { createCacheStore } from '../../store/createCacheStore';
import { buildUser, NOW } from './builders';
import { createFakeApi } from './createFakeApi';
import { createFakeDevice } from './createFakeDevice';

const Stack = createNativeStackNavigator();

/** Returns fake services for the signed-in user `<role>-1`, or for a guest if `role` is null. */
export function createFakeServices({
  role = 'rider',
  now = NOW,
  isOffline = false,
  queries,
  functions,
  device: deviceOverrides,
} = {}) {
  const session = role && { uid: `${role}-1`, email: `${role}@example.com`, role, suggestedName: null };
  const api = createFakeApi({
    session,
    functions,
    queries: { getUser: buildUser({ id: session?.uid, role }), ...queries },
  });
  const device = createFakeDevice(deviceOverrides);
  device.network.setConnected(!isOffline);
  createCacheStore(device.fileStorage).getState().setSession(session);

  const config = {
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    supportEmail: 'support@example.com',
  };
  return { api, device, config, clock: { getNow: () => now } };
}

/**
 * Renders one screen with `createFakeServices(options)` and the route `params`. Returns the services, and an
 * `onNavigate(routeName, params)` mock that records each attempt to leave the screen ('GO_BACK' for going back).
 */
export async function renderScreen(ScreenComponent, { params, ...options } = {}) {
  const services = createFakeServices(options);
  const onNavigate = jest.fn();

  render(
    <AppProviders services={services}>
      <NavigationContainer
        onUnhandledAction={({ type, payload }) => onNavigate(payload?.name ?? type, payload?.params)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ScreenUnderTest" component={ScreenComponent} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});
  return { ...services, onNavigate };
}
