import { registerUser } from '../functions/accounts/registerUser.js';
import { DEFAULT_LOCALE } from '../functions/domain/catalog.js';
import { MAX_NAME_LENGTH } from '../functions/domain/limits.js';
import { normalizeEmail } from '../functions/domain/normalization.js';
import { readDocument } from '../functions/runtime/documents.js';
import { runAdminCommand } from './runAdminCommand.js';

async function assertRoleCanChange(db, user, email) {
  if (user.deletionRequestedAt) throw new Error(`Account "${email}" has requested deletion.`);
  if (user.role === 'pro') {
    throw new Error(`Account "${email}" has role "pro" and could review its own documents. Use a separate account.`);
  }
  const bookings = await db.collection('bookings').where('riderId', '==', user.id).limit(1).get();
  if (!bookings.empty) {
    throw new Error(`Account "${email}" has bookings, which a verifier cannot manage. Use a separate account.`);
  }
}

async function grantVerifierRole({ db, auth }, typedEmail) {
  const email = normalizeEmail(typedEmail);
  const [authUser] = (await auth.getUsers([{ email }])).users;
  if (!authUser)
    throw new Error(`No account has email "${email}". Create it in the app or the Firebase console first.`);

  const { uid, displayName } = authUser;
  const userReference = db.doc(`users/${uid}`);
  const user = await readDocument(userReference);
  if (user) {
    await assertRoleCanChange(db, user, email);
    await userReference.update({ role: 'verifier' });
    await auth.setCustomUserClaims(uid, { role: 'verifier' });
  } else {
    const name = (displayName ?? email.split('@')[0]).slice(0, MAX_NAME_LENGTH);
    const clock = { getNow: () => new Date() };
    await registerUser({ db, auth, clock }, { role: 'verifier', name, locale: DEFAULT_LOCALE }, { uid });
  }
  return `Account "${email}" has role "verifier" from its next sign-in.`;
}

await runAdminCommand(
  { usage: 'node scripts/grantVerifierRole.js --project <id> <email>', argumentCount: 1 },
  grantVerifierRole,
);
