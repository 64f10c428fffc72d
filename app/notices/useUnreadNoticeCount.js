import { useAuth } from '../../context/AuthContext';
import { useQuery } from '../../hooks/useQuery';

/** Returns the count for a badge. Its query is limited, so a count above 9 is a lower bound. */
export function useUnreadNoticeCount() {
  const { uid, role } = useAuth();
  const { data: notices = [] } = useQuery('listUnreadNotices', role && { userId: uid });
  return notices.length;
}
