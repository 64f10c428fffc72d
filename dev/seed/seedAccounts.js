import { registerUser } from '../../functions/accounts/registerUser.js';
import { DEFAULT_LOCALE } from '../../functions/domain/catalog.js';
import { LENA, NEW_RIDER, OTHER_RIDERS, VERIFIER } from './demoAccounts.js';
import { DEMO_PROVIDERS } from './demoProviders.js';
import { getTestEmail, TEST_PASSWORD } from './testLogins.js';

/** Every demo account can sign in as `<uid>@bahari.test` with TEST_PASSWORD. */
export async function seedAccounts(context) {
  for (const account of [VERIFIER, LENA, NEW_RIDER, ...OTHER_RIDERS, ...DEMO_PROVIDERS]) {
    const { uid, role, name, registeredDaysAgo = 200 } = account;
    context.setHoursAgo(registeredDaysAgo * 24);
    await context.auth.createUser({ uid, email: getTestEmail(uid), password: TEST_PASSWORD, emailVerified: true });
    // The operation is called directly because the callable's schema refuses the verifier role.
    await registerUser(context, { role, name, locale: DEFAULT_LOCALE }, { uid });
  }
}
