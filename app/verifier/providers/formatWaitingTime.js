import { differenceInHours } from 'date-fns/differenceInHours';

export function formatWaitingTime(t, { reviewRequestedAt, now }) {
  const hourCount = differenceInHours(now, reviewRequestedAt);
  if (hourCount < 1) return t('verifier.justSubmitted');
  if (hourCount < 24) return t('verifier.waitingHours', { count: hourCount });
  return t('verifier.waitingDays', { count: Math.floor(hourCount / 24) });
}
