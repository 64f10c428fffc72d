import { useAuth } from '../../context/AuthContext';
import { useQuery } from '../../hooks/useQuery';

/** The user document with its loading, error and offline status, which `useAuth().user` omits. */
export function useUserQuery() {
  const { uid } = useAuth();
  return useQuery('getUser', uid && { userId: uid }, { cacheKey: 'user' });
}
