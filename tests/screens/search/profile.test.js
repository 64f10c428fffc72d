import { act, screen } from '@testing-library/react-native';

import { buildOffer, buildProvider, buildReview, buildUser, NOW } from '../../support/builders';
import { pressControl, typeText } from '../../support/userActions';
import { listSubscriptionParams, renderSearch } from './renderSearch';

const AWAY_PROVIDER = buildProvider({ awayFrom: '2027-03-08', awayUntil: '2027-03-21' });
const PROFILE_QUERIES = {
  getProvider: buildProvider(),
  listActiveOffers: [
    buildOffer({ id: 'offer-1', title: 'Big air', level: 'advanced', priceEgp: 4800, policy: 'strict' }),
    buildOffer({ id: 'offer-0' }),
  ],
  listReviews: [],
  getWaitlistEntry: null,
};

function renderProfile({ queries, ...options } = {}) {
  return renderSearch('ProviderProfile', { queries: { ...PROFILE_QUERIES, ...queries }, ...options });
}

describe('content', () => {
  test('explains the tick', async () => {
    await renderProfile();

    expect(screen.getByText('Certificate checked by Bahari')).toBeOnTheScreen();
    expect(screen.getByText('IKO • valid until November 2027')).toBeOnTheScreen();
  });

  test('claims no certificate check without the tick', async () => {
    await renderProfile({ queries: { getProvider: buildProvider({ ticked: false }) } });

    expect(screen.getByText('ID and paperwork reviewed by Bahari')).toBeOnTheScreen();
    expect(screen.queryByText('Certificate checked by Bahari')).toBeNull();
  });

  test('shows the policy text of the selected offer', async () => {
    await renderProfile();

    await pressControl(/Big air/, 'radio');

    expect(screen.getByText(/Half of your deposit back until 7 days before/)).toBeOnTheScreen();
  });

  test('shows a review with its reply', async () => {
    await renderProfile({ queries: { listReviews: [buildReview({ text: 'Very calm.', reply: 'Thank you!' })] } });

    expect(screen.getByText('Very calm.')).toBeOnTheScreen();
    expect(screen.getByText('Thank you!')).toBeOnTheScreen();
  });

  test('has empty states and no booking action without offers and reviews', async () => {
    await renderProfile({ queries: { listActiveOffers: [] } });

    expect(screen.getByText('No lessons yet')).toBeOnTheScreen();
    expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
    expect(screen.queryByText('Choose a date')).toBeNull();
  });

  test('shows a skeleton while loading', async () => {
    await renderProfile({ queries: { getProvider: undefined } });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test.each([
    ['unknown', 'We could not load this'],
    ['not_allowed', 'This profile is not available'],
  ])('answers the failure "%s" with "%s"', async (reason, expectedTitle) => {
    await renderProfile({ queries: { getProvider: { reason } } });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('booking', () => {
  test('preselects the cheapest offer', async () => {
    const { onNavigate } = await renderProfile();

    await pressControl('Choose a date');

    expect(onNavigate).toHaveBeenCalledWith('SlotPicker', { providerId: 'pro-1', offerId: 'offer-0', riders: 1 });
  });

  test("passes the matching offer, its first open date and the filters' rider count", async () => {
    const { onNavigate } = await renderSearch('Results', { queries: PROFILE_QUERIES });
    await pressControl('Filters');
    await pressControl('Any dates');
    await pressControl(/15 March/);
    await pressControl(/21 March/);
    await pressControl('Riders: increase');
    await pressControl('Advanced', 'radio');
    await pressControl('Show 1 coach');

    await pressControl(/Salma H\./);
    await pressControl('Choose a date');

    expect(onNavigate).toHaveBeenCalledWith('SlotPicker', {
      providerId: 'pro-1',
      offerId: 'offer-1',
      riders: 2,
      date: '2027-03-18',
    });
  });

  test('disables booking and the waiting list while offline', async () => {
    const { device } = await renderProfile({ queries: { getProvider: AWAY_PROVIDER } });

    act(() => device.network.setConnected(false));

    expect(screen.getByRole('button', { name: 'Choose a date' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Join waiting list' })).toBeDisabled();
  });

  test.each(['pro', 'verifier'])('gives a %s no booking actions and reads no listings', async (role) => {
    const { api } = await renderProfile({ role, queries: { getProvider: AWAY_PROVIDER } });

    expect(screen.getByText('Away until Sun 21 Mar')).toBeOnTheScreen();
    expect(screen.queryByText(/Choose a date|Join waiting list/)).toBeNull();
    expect(listSubscriptionParams(api, 'listListings')).toEqual([]);
  });
});

describe('waiting list', () => {
  test('joins and then asks for the push permission', async () => {
    const { api, device } = await renderProfile({ queries: { getProvider: AWAY_PROVIDER } });

    await pressControl('Join waiting list');

    expect(api.joinWaitlist).toHaveBeenCalledWith('pro-1');
    expect(device.push.register).toHaveBeenCalledWith({ shouldPrompt: true });
  });

  test('shows a failure to join', async () => {
    const { api } = await renderProfile({ queries: { getProvider: AWAY_PROVIDER } });
    api.joinWaitlist.mockRejectedValue({ reason: 'offline' });

    await pressControl('Join waiting list');

    expect(screen.getByRole('alert')).toHaveTextContent(/We could not reach Bahari/);
  });

  test('lets a waiting rider leave', async () => {
    const { api } = await renderProfile({
      queries: { getProvider: AWAY_PROVIDER, getWaitlistEntry: { notifiedAt: null } },
    });

    await pressControl('Leave waiting list');

    expect(api.leaveWaitlist).toHaveBeenCalledWith('pro-1');
  });

  test('lets a rider who was notified earlier join again', async () => {
    await renderProfile({ queries: { getProvider: AWAY_PROVIDER, getWaitlistEntry: { notifiedAt: NOW } } });

    expect(screen.getByRole('button', { name: 'Join waiting list' })).toBeEnabled();
  });

  test('sends a guest to sign in first', async () => {
    const { api, onNavigate } = await renderProfile({ role: null, queries: { getProvider: AWAY_PROVIDER } });

    await pressControl('Join waiting list');

    expect(onNavigate).toHaveBeenCalledWith('Welcome', undefined);
    expect(api.joinWaitlist).not.toHaveBeenCalled();
  });
});

describe('menu', () => {
  test('shares a deep link', async () => {
    const { device } = await renderProfile();

    await pressControl('Share profile');

    expect(device.share).toHaveBeenCalledWith({
      message: 'Kite with Salma H. on Bahari',
      url: 'bahari://providers/pro-1',
    });
  });

  test.each([
    ['Block', 'blockUser', []],
    ['Unblock', 'unblockUser', ['pro-1']],
  ])('%s calls %s after a confirmation', async (label, methodName, blockedUserIds) => {
    const { api } = await renderProfile({ queries: { getUser: buildUser({ blockedUserIds }) } });
    await pressControl('More options');
    await pressControl(label);

    await pressControl(label);

    expect(api[methodName].mock.calls).toEqual([['pro-1']]);
  });

  test('refuses to block a 201st user and names the limit', async () => {
    const blockedUserIds = Array.from({ length: 200 }, (_, index) => `user-${index}`);
    await renderProfile({ queries: { getUser: buildUser({ blockedUserIds }) } });

    await pressControl('More options');
    await pressControl('Block');

    expect(screen.getByRole('button', { name: 'Block' })).toBeDisabled();
    expect(screen.getByText(/up to 200 people/)).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  async function sendReport() {
    await pressControl('Something else', 'radio');
    await typeText('What happened?', 'It is misleading.');
    await pressControl('Send report');
  }

  test('reports the profile', async () => {
    const { api } = await renderProfile();

    await pressControl('More options');
    await pressControl('Report profile');
    await sendReport();
    expect(api.callFunction.mock.calls).toMatchObject([
      ['createReport', { targetType: 'provider', targetId: 'pro-1' }],
    ]);
  });

  test("reports another rider's review", async () => {
    const { api } = await renderProfile({
      queries: { listReviews: [buildReview({ id: 'booking-2', riderId: 'rider-2' })] },
    });

    await pressControl('Report this review');
    await sendReport();
    expect(api.callFunction.mock.calls).toMatchObject([
      ['createReport', { targetType: 'review', targetId: 'booking-2' }],
    ]);
  });

  test("offers no report on the rider's own review without a reply", async () => {
    await renderProfile({ queries: { listReviews: [buildReview()] } });

    expect(screen.queryByLabelText('Report this review')).toBeNull();
  });
});
