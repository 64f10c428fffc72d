import { useAuth } from '../../../context/AuthContext';
import { getCoastDate, getMonthRange } from '../../../functions/domain/coastTime';
import { combineQueries } from '../../../hooks/combineQueries';
import { useAutoPaging } from '../../../hooks/useAutoPaging';
import { useQuery } from '../../../hooks/useQuery';
import { groupSessionsByDate } from '../dashboard/groupSessionsByDate';

/** The list state of the started or checked-in sessions of `month` by day, latest first, and its `summary`. */
export function useSessionHistory(month, now) {
  const { uid: providerId } = useAuth();
  const today = getCoastDate(now);
  const { fromDate, toDate } = getMonthRange(month);
  const summary = useQuery('getMonthlySummary', { providerId, month });
  const sessions = useQuery('listPastSessions', { providerId, fromDate, toDate: toDate < today ? toDate : today });
  const bookings = sessions.data ?? [];
  const days = groupSessionsByDate(bookings.filter(({ start, checkedInAt }) => start <= now || checkedInAt));

  // Today's later sessions can fill a whole page, and an empty list cannot be scrolled to request the next one.
  useAutoPaging(sessions, bookings.at(-1)?.start > now);

  return { ...sessions, ...combineQueries({ summary, sessions }), data: days, summary: summary.data };
}
