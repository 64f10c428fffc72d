import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../../app/App';
import { buildUser, NOW } from '../../support/builders';
import { createFakeServices } from '../../support/renderScreen';
import { pressControl, typeText } from '../../support/userActions';

const UNREGISTERED_SESSION = { uid: 'user-2', email: 'mia@example.com', role: null, suggestedName: 'Mia Sommer' };

jest.useFakeTimers();

async function launchApp(services = createFakeServices({ role: null })) {
  const navigationRef = createNavigationContainerRef();
  render(<App services={services} navigationRef={navigationRef} />);
  await act(async () => {});
  await act(() => jest.advanceTimersByTimeAsync(200));

  return {
    services,
    api: services.api,
    getRoutes: () => navigationRef.getRootState().routes,
    getScreenName: () => navigationRef.getCurrentRoute().name,
    navigateTo: (name, params) => act(async () => navigationRef.navigate(name, params, { pop: true })),
    emitSession: (session) => act(async () => services.api.emitSession(session)),
  };
}

describe('guest', () => {
  test('opens on Explore at the next launch after looking around', async () => {
    const { services } = await launchApp();
    await pressControl('Look around first');
    screen.unmount();

    const app = await launchApp(services);

    expect(app.getScreenName()).toBe('Explore');
  });

  test('returns to the previous screen by closing the welcome screen', async () => {
    const app = await launchApp();
    await pressControl('Look around first');
    await pressControl('Account', 'tab');
    await pressControl('Sign in or sign up');

    await pressControl('Close');

    expect(app.getScreenName()).toBe('Account');
  });

  test('returns to the same slot picker after signing in and choosing the rider role', async () => {
    const app = await launchApp();
    await pressControl('Look around first');
    await app.navigateTo('SlotPicker', { providerId: 'pro-1', offerId: 'offer-1' });
    const slotPickerRoute = app.getRoutes().at(-1);

    await app.navigateTo('Welcome');
    await app.emitSession(UNREGISTERED_SESSION);
    await app.emitSession({ ...UNREGISTERED_SESSION, role: 'rider' });

    expect(app.getRoutes().at(-1)).toEqual(slotPickerRoute);
  });

  test.each([
    ['rider', 'Explore'],
    ['pro', 'Today'],
    ['verifier', 'Providers'],
  ])('who signs in as a %s lands on %s', async (role, screenName) => {
    const app = await launchApp();
    await app.emitSession({ ...UNREGISTERED_SESSION, role });
    expect(app.getScreenName()).toBe(screenName);
  });
});

describe('user without a role', () => {
  test.each(['Welcome', 'SignIn'])('goes from %s to the role choice', async (screenName) => {
    const app = await launchApp();
    await app.navigateTo(screenName);

    await app.emitSession(UNREGISTERED_SESSION);

    expect(app.getScreenName()).toBe('RoleChoice');
  });

  test('stays on the sign-up form while it registers them', async () => {
    const app = await launchApp();
    await pressControl('Sign up with email');
    await typeText('Full name', 'Mia');

    await app.emitSession(UNREGISTERED_SESSION);

    expect(app.getScreenName()).toBe('SignUp');
  });

  test('who signs out after a restart lands on the welcome screen', async () => {
    const { services, emitSession } = await launchApp();
    await emitSession(UNREGISTERED_SESSION);
    screen.unmount();

    // The cached session has no role, and the fake API then reports no session.
    const app = await launchApp(services);

    expect(app.getScreenName()).toBe('Welcome');
  });

  test('registers with the name from the social sign-in', async () => {
    const app = await launchApp();
    await app.emitSession(UNREGISTERED_SESSION);

    await pressControl('Professional', 'radio');
    await pressControl('Create account');

    expect(app.api.registerUser).toHaveBeenCalledWith({ role: 'pro', name: 'Mia Sommer', locale: 'en' });
  });
});

test('the end of a session closes every screen of that user', async () => {
  const app = await launchApp(createFakeServices());
  await app.navigateTo('EditAccount');

  await app.emitSession(null);

  expect(app.getRoutes()).toMatchObject([{ name: 'Welcome' }]);
});

test("the end of a session resets that user's search filters", async () => {
  const app = await launchApp(createFakeServices());
  await pressControl('Filters');
  await pressControl('Deutsch', 'checkbox');
  await pressControl('Show coaches');

  await app.emitSession(null);
  await pressControl('Look around first');

  expect(screen.getByText('Any dates • Any level')).toBeOnTheScreen();
});

test('a sheet is hidden while another screen covers its own', async () => {
  const app = await launchApp(createFakeServices());
  await pressControl('Filters');

  await app.navigateTo('Help');

  expect(screen.queryByText('Clear all', { includeHiddenElements: true })).toBeNull();
});

describe('a form with unsaved changes', () => {
  async function launchChangedForm() {
    const app = await launchApp(createFakeServices());
    await app.navigateTo('EditAccount');
    await typeText('Full name', 'Lena Berg');
    return app;
  }

  test('asks before it is left', async () => {
    await launchChangedForm();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('does not block a screen that covers it', async () => {
    const app = await launchChangedForm();
    await app.navigateTo('Help');

    await app.navigateTo('Tabs');

    expect(app.getScreenName()).toBe('Explore');
  });
});

describe('requested deletion', () => {
  function launchAfterRequest() {
    return launchApp(createFakeServices({ queries: { getUser: buildUser({ deletionRequestedAt: NOW }) } }));
  }

  test('replaces the app after a restart with no answer from the server', async () => {
    const { services } = await launchAfterRequest();
    screen.unmount();
    services.api.emitQueryResult('getUser', undefined);

    await launchApp(services);

    expect(screen.getByText('We are deleting your account')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('is complete once the user document is gone', async () => {
    const app = await launchAfterRequest();
    await act(async () => app.api.emitQueryResult('getUser', null));
    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  });

  test('is complete once the session ends', async () => {
    const app = await launchAfterRequest();
    await app.emitSession(null);
    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  });

  test('leads to the welcome screen when it is dismissed', async () => {
    const app = await launchAfterRequest();
    app.api.signOut.mockImplementation(async () => app.api.emitSession(null));
    await act(async () => app.api.emitQueryResult('getUser', null));

    await pressControl('Done');

    expect(await screen.findByText('Sign up with email')).toBeOnTheScreen();
  });
});
