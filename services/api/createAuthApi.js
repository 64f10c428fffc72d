import {
  createUserWithEmailAndPassword,
  OAuthProvider,
  onIdTokenChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';

export function createAuthApi({ auth, socialSignIn, callFunction, connection: { awaitRequest } }) {
  // Apple returns the name with the first credential only, and not in its ID token.
  let socialName = null;

  /** Reports `{ uid, email, role, suggestedName }`, or null when signed out. `role` is null until registration. */
  function subscribeToSession(listener) {
    return onIdTokenChanged(auth, async (user) => {
      if (!user) return listener(null);
      // Offline, an expired token cannot be refreshed; this listener runs again once it is.
      const token = await user.getIdTokenResult().catch(() => null);
      if (!token || user !== auth.currentUser) return;
      listener({
        uid: user.uid,
        email: user.email,
        role: token.claims.role ?? null,
        suggestedName: user.displayName ?? socialName,
      });
    });
  }

  async function registerUser({ role, name, locale }) {
    await callFunction('registerUser', { role, name, locale }).catch((error) => {
      // An earlier call succeeded but its response was lost, so only the token lacks the role.
      if (error.reason !== 'already_registered') throw error;
    });
    await awaitRequest(auth.currentUser.getIdToken(true));
  }

  return {
    socialProviderIds: socialSignIn.providerIds,
    subscribeToSession,
    registerUser,

    async signUp({ email, password, ...registration }) {
      // After a failed registration the Auth user exists, and `password` may have been edited since.
      const isRetry = auth.currentUser?.email === email;
      await awaitRequest(
        isRetry ? updatePassword(auth.currentUser, password) : createUserWithEmailAndPassword(auth, email, password),
      );
      await registerUser(registration);
    },

    async signIn({ email, password }) {
      await awaitRequest(signInWithEmailAndPassword(auth, email, password));
    },

    async signInWithProvider(providerId) {
      const credential = await socialSignIn.requestCredential(providerId);
      if (!credential) return;
      const { idToken, rawNonce, name = null } = credential;
      socialName = name;
      await awaitRequest(signInWithCredential(auth, new OAuthProvider(providerId).credential({ idToken, rawNonce })));
    },

    async sendPasswordReset({ email, locale }) {
      auth.languageCode = locale;
      await awaitRequest(sendPasswordResetEmail(auth, email)).catch((error) => {
        // The form must not reveal whether an address has an account.
        if (error.reason !== 'wrong_credentials') throw error;
      });
    },

    async signOut() {
      socialName = null;
      await signOut(auth);
    },
  };
}
