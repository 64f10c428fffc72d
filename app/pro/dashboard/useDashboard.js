import { useAuth } from '../../../context/AuthContext';
import { getBookingActions } from '../../../functions/domain/bookingTransitions';
import { getCoastDate } from '../../../functions/domain/coastTime';
import { combineQueries } from '../../../hooks/combineQueries';
import { useQuery } from '../../../hooks/useQuery';
import { useProviderSessions } from '../../bookings/useProviderSessions';
import { useOwnProvider } from '../useOwnProvider';
import { groupSessionsByDate } from './groupSessionsByDate';
import { listSetupSteps } from './listSetupSteps';

/** Returns null once every step is done, and while that is still unknown for a verified provider. */
function getUnfinishedSetup({ provider, offers, slots }) {
  if (provider.verificationStatus === 'verified' && !(offers && slots)) return null;
  const steps = listSetupSteps({ provider, hasOffer: offers?.length > 0, hasSlot: slots?.length > 0 });
  return steps.every(({ status }) => status === 'done') ? null : steps;
}

function buildDashboard({ provider, sessions, offers, slots, requests = [], earlierBookings = [] }, now) {
  const today = getCoastDate(now);
  const todaySessions = sessions.filter(({ date }) => date === today);
  const needsAttendance = (booking) => getBookingActions({ booking, role: 'pro', now }).includes('recordAttendance');

  return {
    provider,
    // A rejection keeps the provider's bookings.
    hasSchedule: provider.verificationStatus === 'verified' || sessions.length > 0,
    setupSteps: getUnfinishedSetup({ provider, offers, slots }),
    requests,
    unscannedBookings: [...todaySessions, ...earlierBookings].filter(needsAttendance),
    todaySessions,
    comingDays: groupSessionsByDate(sessions.filter(({ date }) => date > today)),
  };
}

/**
 * The list state of the dashboard, whose `data` is set once it is ready. Only the provider and the sessions are
 * awaited: a failure of another query is `secondaryError`, and does not hide the day's riders.
 */
export function useDashboard(now) {
  const { uid: providerId } = useAuth();
  const sessions = useProviderSessions();
  const primary = combineQueries({
    provider: useOwnProvider(),
    sessions,
  });
  const secondary = combineQueries({
    offers: useQuery('findAnyOffer', { providerId }, { cacheKey: 'anyOffer' }),
    slots: useQuery('findAnySlot', { providerId }, { cacheKey: 'anySlot' }),
    requests: useQuery('listPendingRescheduleRequests', { providerId }),
    earlierBookings: useQuery('listUnscannedBookings', { providerId, beforeDate: getCoastDate(now) }),
  });

  return {
    ...sessions,
    ...primary,
    data: primary.status === 'ready' ? buildDashboard({ ...primary.data, ...secondary.data }, now) : undefined,
    secondaryError: secondary.error,
    refresh: combineQueries({ primary, secondary }).refresh,
  };
}
