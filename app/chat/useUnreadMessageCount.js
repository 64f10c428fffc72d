import { useAuth } from '../../context/AuthContext';
import { useQuery } from '../../hooks/useQuery';

/** Returns the count for a badge. Its query is limited, so a count above 9 is a lower bound. */
export function useUnreadMessageCount() {
  const { uid, role } = useAuth();
  const { data: threads = [] } = useQuery('listUnreadThreads', role && { userId: uid });
  return threads.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}
