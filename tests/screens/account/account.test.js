import { screen } from '@testing-library/react-native';

import { AccountScreen } from '../../../app/account/AccountScreen';
import { EditAccountScreen } from '../../../app/account/EditAccountScreen';
import { HelpScreen } from '../../../app/account/HelpScreen';
import { createPreferenceStore } from '../../../store/createPreferenceStore';
import { renderScreen } from '../../support/renderScreen';
import { pressControl, typeText } from '../../support/userActions';

jest.useFakeTimers();

describe('account', () => {
  test.each([
    [null, 'Sign in or sign up', 'Welcome'],
    ['rider', 'Lena Vogel', 'EditAccount'],
    ['rider', 'Waiting lists', 'Waitlists'],
    ['rider', 'Blocked people', 'BlockedUsers'],
    ['pro', 'Public profile', 'ProfileEditor'],
    ['pro', 'Verification', 'Verification'],
    ['pro', 'Session history', 'SessionHistory'],
    ['pro', 'Reviews', 'ProviderReviews'],
    ['pro', 'Notices', 'Notices'],
    ['verifier', 'Delete account', 'DeleteAccount'],
  ])('for role %s, "%s" opens %s', async (role, name, routeName) => {
    const { onNavigate } = await renderScreen(AccountScreen, { role });
    await pressControl(name);
    expect(onNavigate).toHaveBeenCalledWith(routeName, undefined);
  });

  test.each([
    ['Language', 'Deutsch', { locale: 'de' }],
    ['Appearance', 'Dark', { appearance: 'dark' }],
  ])('stores %s "%s" offline', async (setting, option, expectedPreferences) => {
    const { device } = await renderScreen(AccountScreen, { isOffline: true });

    await pressControl(setting);
    await pressControl(option, 'radio');

    expect(createPreferenceStore(device.fileStorage).getState()).toMatchObject(expectedPreferences);
  });

  test('names the support address when the phone has no mail app', async () => {
    const { device } = await renderScreen(AccountScreen);
    device.openUrl.mockRejectedValue(new Error('no handler for mailto:'));

    await pressControl('Contact support', 'link');

    expect(screen.getByText(/could open support@example.com/)).toBeOnTheScreen();
  });

  test('signs out after the confirmation', async () => {
    const { api } = await renderScreen(AccountScreen);

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(api.signOut).toHaveBeenCalledTimes(1);
  });

  test('unregisters the push token before it signs out', async () => {
    const { api, device } = await renderScreen(AccountScreen);
    device.push.register.mockResolvedValue({ token: 'token-1', platform: 'ios' });

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(api.callFunction.mock.calls).toMatchObject([['unregisterPushToken', { token: 'token-1' }]]);
    expect(api.callFunction.mock.invocationCallOrder[0]).toBeLessThan(api.signOut.mock.invocationCallOrder[0]);
  });

  test('disables the sign-out offline', async () => {
    await renderScreen(AccountScreen, { isOffline: true });
    await pressControl('Sign out');
    expect(screen.getByRole('button', { name: 'Yes, sign out' })).toBeDisabled();
  });
});

describe('name and photo', () => {
  test('shows a skeleton while the user loads', async () => {
    await renderScreen(EditAccountScreen, { queries: { getUser: undefined } });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers a retry when the user fails to load', async () => {
    await renderScreen(EditAccountScreen, { queries: { getUser: { reason: 'unknown' } } });
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('disables saving offline', async () => {
    await renderScreen(EditAccountScreen, { isOffline: true });
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('saves only the trimmed name', async () => {
    const { api } = await renderScreen(EditAccountScreen);

    await typeText('Full name', ' Lena Berg ');
    await pressControl('Save');

    expect(api.updateUser).toHaveBeenCalledWith({ name: 'Lena Berg' });
  });

  test('keeps the name when the rules refuse the write', async () => {
    const { api } = await renderScreen(EditAccountScreen);
    api.updateUser.mockRejectedValue({ reason: 'not_allowed' });

    await typeText('Full name', 'Lena Berg');
    await pressControl('Save');

    expect(screen.getByText(/no longer available to you/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Lena Berg');
  });
});

describe('help', () => {
  test('lists the three policies under the cancellation question', async () => {
    await renderScreen(HelpScreen);
    await pressControl('Do I get my deposit back if I cancel?');
    expect(screen.getAllByText(/^(Flexible|Moderate|Strict)$/)).toHaveLength(3);
  });

  test('opens on their own questions for a professional', async () => {
    await renderScreen(HelpScreen, { role: 'pro' });
    expect(screen.getByText('How do I check a rider in?')).toBeOnTheScreen();
  });
});
