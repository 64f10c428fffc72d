import { act, fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { BlockedUsersScreen } from '../../../app/account/BlockedUsersScreen';
import { DeleteAccountScreen } from '../../../app/account/DeleteAccountScreen';
import { WaitlistsScreen } from '../../../app/account/WaitlistsScreen';
import { buildBooking, buildProvider, buildUser, NOW } from '../../support/builders';
import { renderScreen } from '../../support/renderScreen';
import { pressControl } from '../../support/userActions';

jest.useFakeTimers();

describe.each([
  ['blocked users', BlockedUsersScreen, 'getUser', buildUser(), 'You have not blocked anyone'],
  ['waiting lists', WaitlistsScreen, 'listWaitlistEntries', [], 'You are not waiting for anyone'],
  ['deletion', DeleteAccountScreen, 'listCurrentBookings', [], /You have no upcoming bookings/],
])('states of the %s screen', (_, ScreenComponent, queryName, emptyResult, emptyText) => {
  const renderResult = (result, options) =>
    renderScreen(ScreenComponent, { queries: { [queryName]: result }, ...options });

  test('shows a skeleton while loading', async () => {
    await renderResult(undefined);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('explains an empty list', async () => {
    await renderResult(emptyResult);
    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  });

  test.each([
    ['unknown', /Check your connection and try again/],
    ['not_allowed', /no longer available to you/],
  ])('explains a load that fails with %s', async (reason, message) => {
    await renderResult({ reason });
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('shows the offline banner and no skeleton without a connection', async () => {
    await renderResult(undefined, { isOffline: true });
    expect(screen.getByText(/^You are offline\./)).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('blocked users', () => {
  function renderBlockedUser(queries) {
    return renderScreen(BlockedUsersScreen, {
      queries: { getUser: buildUser({ blockedUserIds: ['pro-1'] }), ...queries },
    });
  }

  test.each([
    ['the chat thread', { findCounterpartThread: [{ counterpartName: 'Omar' }] }, 'Omar'],
    ['the public profile', { findCounterpartThread: [], getProvider: buildProvider() }, 'Salma H.'],
    ['the fallback text', { findCounterpartThread: [], getProvider: { reason: 'not_allowed' } }, 'Bahari user'],
  ])('takes the name from %s', async (_, queries, name) => {
    await renderBlockedUser(queries);
    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('unblocks after the confirmation', async () => {
    const { api } = await renderBlockedUser({ findCounterpartThread: [{ counterpartName: 'Omar' }] });

    await pressControl('Unblock Omar');
    await act(async () => void fireEvent.press(screen.getByLabelText('Unblock')));

    expect(api.unblockUser).toHaveBeenCalledWith('pro-1');
  });
});

describe('waiting lists', () => {
  function renderEntry(getProvider, options) {
    const listWaitlistEntries = [{ id: 'pro-1_rider-1', providerId: 'pro-1' }];
    return renderScreen(WaitlistsScreen, { queries: { listWaitlistEntries, getProvider }, ...options });
  }

  test('shows the end of the away period', async () => {
    await renderEntry(buildProvider({ awayFrom: '2027-03-01', awayUntil: '2027-03-20' }));
    expect(screen.getByText('Away until Sat 20 Mar')).toBeOnTheScreen();
  });

  test('leaves the list of a provider who is hidden', async () => {
    const { api } = await renderEntry({ reason: 'not_allowed' });
    await pressControl('Leave');
    expect(api.leaveWaitlist).toHaveBeenCalledWith('pro-1');
  });

  test('disables leaving offline', async () => {
    await renderEntry(buildProvider(), { isOffline: true });
    expect(screen.getByRole('button', { name: 'Leave' })).toBeDisabled();
  });
});

describe('deletion', () => {
  const bookingIn48Hours = buildBooking({ id: 'booking-2', start: addHours(NOW, 48) });

  test.each([
    ['rider', 'listCurrentBookings', 'EGP 300 of EGP 600'],
    ['pro', 'listProviderSessions', 'EGP 600 of EGP 600'],
  ])('shows a %s the refund of a moderate booking in 48 hours', async (role, queryName, refundText) => {
    await renderScreen(DeleteAccountScreen, { role, queries: { [queryName]: [bookingIn48Hours] } });
    expect(screen.getByText(refundText)).toBeOnTheScreen();
  });

  test('totals only the bookings that will be cancelled', async () => {
    const listCurrentBookings = [
      bookingIn48Hours,
      buildBooking(),
      buildBooking({ id: 'booking-3', status: 'cancelled_pro' }),
    ];
    await renderScreen(DeleteAccountScreen, { queries: { listCurrentBookings } });

    await pressControl('Delete my account');

    expect(screen.getByText('2 bookings are cancelled and you get back EGP 900 in total.')).toBeOnTheScreen();
  });

  test('is disabled until the bookings have loaded', async () => {
    await renderScreen(DeleteAccountScreen);
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test.each(['rider', 'pro', 'verifier'])('sends the request of a %s after the confirmation', async (role) => {
    const queries = { listCurrentBookings: [], listProviderSessions: [] };
    const { api } = await renderScreen(DeleteAccountScreen, { role, queries });

    await pressControl('Delete my account');
    await pressControl('Delete for good');

    expect(api.callFunction.mock.calls).toEqual([['requestDeletion']]);
  });
});
