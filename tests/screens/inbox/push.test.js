import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, renderHook } from '@testing-library/react-native';

import { AppProviders } from '../../../app/AppProviders';
import { getNoticeRoute } from '../../../app/notices/getNoticeRoute';
import { PushSync } from '../../../app/notices/PushSync';
import { usePushRegistration } from '../../../app/notices/usePushRegistration';
import { ServicesContext } from '../../../context/ServicesContext';
import { createFakeServices } from '../../support/renderScreen';
import { buildNotice } from './fixtures';

const REGISTRATION = { token: 'token-1', platform: 'ios' };
const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

function createPushServices(options) {
  const services = createFakeServices(options);
  services.device.push.register.mockResolvedValue(REGISTRATION);
  return services;
}

/** Renders PushSync after a navigator, as RootNavigator does, and returns the navigation ref. */
async function renderPushSync(services) {
  const navigationRef = createNavigationContainerRef();
  render(
    <AppProviders services={services}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {['Tabs', 'Chat', 'BookingDetail'].map((name) => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
        </Stack.Navigator>
        <PushSync />
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});
  return navigationRef;
}

describe('PushSync', () => {
  test('registers the token without prompting', async () => {
    const services = createPushServices();

    await renderPushSync(services);

    expect(services.device.push.register.mock.calls).toEqual([[{ shouldPrompt: false }]]);
    expect(services.api.callFunction.mock.calls).toEqual([['registerPushToken', REGISTRATION]]);
  });

  test('registers nothing without the permission', async () => {
    const services = createFakeServices();

    await renderPushSync(services);

    expect(services.api.callFunction).not.toHaveBeenCalled();
  });

  test('opens the screen of the notification that launched the app above the tabs', async () => {
    const services = createPushServices();
    services.device.push.subscribeToTaps.mockImplementation((listener) => {
      listener({ kind: 'message', bookingId: 'booking-1' });
    });

    const navigationRef = await renderPushSync(services);

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Chat', params: { bookingId: 'booking-1' } },
    ]);
  });

  test('marks the notice of a tapped notification read', async () => {
    const services = createPushServices();
    await renderPushSync(services);
    const [listener] = services.device.push.subscribeToTaps.mock.lastCall;

    await act(async () => listener({ kind: 'session_reminder', noticeId: 'notice-1', bookingId: 'booking-1' }));

    expect(services.api.markNoticeRead).toHaveBeenCalledWith('notice-1');
  });
});

describe('usePushRegistration', () => {
  function renderRegistration(services) {
    const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
    return renderHook(usePushRegistration, { wrapper }).result.current;
  }

  test('requestPushPermission prompts', async () => {
    const services = createPushServices();

    await renderRegistration(services).requestPushPermission();

    expect(services.device.push.register).toHaveBeenCalledWith({ shouldPrompt: true });
  });

  test('unregisterPush resolves although the server call fails', async () => {
    const services = createPushServices({ functions: { unregisterPushToken: { reason: 'offline' } } });

    await renderRegistration(services).unregisterPush();

    expect(services.api.callFunction).toHaveBeenCalledWith('unregisterPushToken', REGISTRATION);
  });
});

describe('getNoticeRoute', () => {
  test.each([
    ['session_reminder', { name: 'BookingDetail', params: { bookingId: 'booking-1' } }],
    ['cancelled_for_weather', { name: 'SlotPicker', params: { providerId: 'pro-1', offerId: 'offer-1' } }],
    ['provider_returned', { name: 'ProviderProfile', params: { providerId: 'pro-1' } }],
    ['review_invitation', { name: 'ReviewForm', params: { bookingId: 'booking-1' } }],
    ['review_received', { name: 'ProviderReviews' }],
    ['certificate_expiring', { name: 'Verification' }],
  ])('%s opens %j', (kind, expectedRoute) => {
    expect(getNoticeRoute(buildNotice({ kind }))).toEqual(expectedRoute);
  });

  test('a weather notice opens the booking once the provider is deleted', () => {
    const notice = buildNotice({ kind: 'cancelled_for_weather', providerId: null });
    expect(getNoticeRoute(notice, 'rider').name).toBe('BookingDetail');
  });

  test.each([
    ['rider', { name: 'Tabs', params: { screen: 'Notices' } }],
    ['pro', { name: 'Notices' }],
  ])('a notice without a subject opens the notice list of a %s', (role, expectedRoute) => {
    expect(getNoticeRoute({ kind: 'report_upheld' }, role)).toEqual(expectedRoute);
  });
});
