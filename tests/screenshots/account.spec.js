import { captureScreen } from '../support/browser/captureScreen.js';
import { buildBooking, buildUser, NOW } from '../support/builders.js';

const ACCOUNT_TAB = ['Tabs', { screen: 'Account' }];
const LONG_NAME = 'Maximiliane Alexandra Friederike von Hohenberg-Schwarzenstein zu Niederlauterbach';
const FAILURE = { reason: 'unknown' };

function pressButton(key, params) {
  return ({ page, t }) =>
    page
      .getByRole('button', { name: t(key, params) })
      .last()
      .click();
}

/** Reports `user` as the user document once the screen is open. */
function replaceUserDocument(user) {
  return {
    login: 'new-rider',
    setUp: ({ page }) =>
      page.evaluate(() => {
        const { api } = globalThis.bahari.services;
        const { subscribe } = api;
        api.subscribe = (name, params, observer) => {
          if (name !== 'getUser') return subscribe(name, params, observer);
          globalThis.userObserver = observer;
          return { unsubscribe() {} };
        };
      }),
    interact: ({ page }) => page.evaluate((data) => globalThis.userObserver.onResult({ data }), user),
  };
}

captureScreen('auth-welcome', { isMainScreen: true });
captureScreen('auth-welcome-offline', { isOffline: true });
captureScreen('auth-welcome-closable', { route: ACCOUNT_TAB, interact: pressButton('account.guest.action') });
captureScreen('auth-welcome-languages', { interact: pressButton('account.currentLanguage', { language: '' }) });
captureScreen('auth-sign-up', { route: ['SignUp'], isMainScreen: true });
captureScreen('auth-sign-up-invalid', { route: ['SignUp'], interact: pressButton('auth.signUp.submit') });
captureScreen('auth-sign-in', { route: ['SignIn'] });
captureScreen('auth-sign-in-offline', { route: ['SignIn'], isOffline: true });
captureScreen('auth-reset', { route: ['PasswordReset'] });
captureScreen('auth-reset-sent', {
  route: ['PasswordReset', { email: 'new-rider@bahari.test' }],
  async interact({ page, t }) {
    await pressButton('auth.reset.submit')({ page, t });
    await page.getByText(t('auth.reset.sentTitle')).waitFor();
  },
});
captureScreen('auth-role-choice', {
  async interact({ page, t }) {
    await pressButton('auth.welcome.continueWithApple')({ page, t });
    await page.getByText(t('auth.roleChoice.title')).waitFor();
  },
});

captureScreen('account-guest', { route: ACCOUNT_TAB });
captureScreen('account-rider', { login: 'rider', route: ACCOUNT_TAB, isMainScreen: true });
captureScreen('account-pro', { login: 'pro', route: ACCOUNT_TAB });
captureScreen('account-verifier', { login: 'verifier', route: ACCOUNT_TAB });
captureScreen('account-loading', { login: 'rider', route: ACCOUNT_TAB, queries: { getUser: 'pending' } });
captureScreen('account-worst-case-offline', {
  login: 'rider',
  route: ACCOUNT_TAB,
  queries: { getUser: buildUser({ name: LONG_NAME }) },
  isOffline: true,
});
captureScreen('account-appearance', { route: ACCOUNT_TAB, interact: pressButton('account.appearance') });
captureScreen('account-sign-out', {
  login: 'rider',
  route: ACCOUNT_TAB,
  interact: pressButton('account.signOut.action'),
});

captureScreen('account-edit', { login: 'rider', route: ['EditAccount'] });
captureScreen('account-edit-error', { login: 'rider', route: ['EditAccount'], queries: { getUser: FAILURE } });

captureScreen('account-help', { route: ['Help'], interact: pressButton('account.help.questions.policies') });
captureScreen('account-help-pro', { login: 'pro', route: ['Help'] });

const BLOCKED_USERS = { login: 'rider', route: ['BlockedUsers'] };
captureScreen('account-blocked-empty', { ...BLOCKED_USERS, login: 'new-rider' });
captureScreen('account-blocked', {
  ...BLOCKED_USERS,
  queries: { getUser: buildUser({ blockedUserIds: ['pro', 'worst-case', 'pending-pro'] }) },
});

function captureWaitlists(state, listWaitlistEntries, options) {
  captureScreen(`account-waitlists-${state}`, {
    login: 'rider',
    route: ['Waitlists'],
    queries: { listWaitlistEntries },
    ...options,
  });
}
captureScreen('account-waitlists', { login: 'rider', route: ['Waitlists'] });
captureWaitlists('loading', 'pending');
captureWaitlists('empty', []);
captureWaitlists('error', FAILURE);
captureWaitlists(
  'worst-case-offline',
  ['away-pro', 'worst-case', 'pending-pro'].map((id) => ({ id, providerId: id })),
  { isOffline: true },
);

const DELETION = { login: 'rider', route: ['DeleteAccount'] };
captureScreen('account-delete-rider', DELETION);
captureScreen('account-delete-pro', { ...DELETION, login: 'pro' });
captureScreen('account-delete-verifier', { ...DELETION, login: 'verifier' });
captureScreen('account-delete-empty', { ...DELETION, login: 'new-rider' });
captureScreen('account-delete-error', { ...DELETION, queries: { listCurrentBookings: FAILURE } });
captureScreen('account-delete-worst-case-offline', {
  ...DELETION,
  now: NOW,
  queries: { listCurrentBookings: [buildBooking({ priceEgp: 200_000, riders: 20, providerName: LONG_NAME })] },
  isOffline: true,
});
captureScreen('account-delete-confirm', { ...DELETION, interact: pressButton('account.deletion.submit') });
captureScreen('account-deletion-pending', replaceUserDocument(buildUser({ deletionRequestedAt: NOW })));
captureScreen('account-deletion-done', replaceUserDocument(null));
