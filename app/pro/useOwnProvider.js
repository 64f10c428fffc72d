import { useAuth } from '../../context/AuthContext';
import { useQuery } from '../../hooks/useQuery';

/** The cached `useQuery` state of the signed-in professional's provider document. */
export function useOwnProvider() {
  const { uid } = useAuth();
  return useQuery('getProvider', { providerId: uid }, { cacheKey: 'ownProvider' });
}
