import { createContext, use, useEffect, useMemo } from 'react';

import { useQuery } from '../hooks/useQuery';
import { useServices } from './ServicesContext';
import { useCache } from './StoresContext';

const GUEST_SESSION = { uid: null, email: null, role: null, suggestedName: null };

const AuthContext = createContext(null);

/** Starts from the cached session, because Firebase Auth makes a request before it reports the stored user. */
export function AuthProvider({ children }) {
  const { api } = useServices();
  const session = useCache((cache) => cache.session) ?? GUEST_SESSION;
  const setSession = useCache((cache) => cache.setSession);
  const { data: user } = useQuery('getUser', session.role && { userId: session.uid }, { cacheKey: 'user' });

  useEffect(() => api.subscribeToSession(setSession), [api, setSession]);

  const auth = useMemo(() => ({ ...session, user }), [session, user]);
  return <AuthContext value={auth}>{children}</AuthContext>;
}

/**
 * Returns `{ uid, email, role, suggestedName, user }`. `role` is null for a guest and until registration. `user` is the
 * user document: undefined until it has loaded, and null once it is deleted.
 */
export function useAuth() {
  return use(AuthContext);
}
