import { isAwayOnDate } from './availability.js';
import { getCoastDate, getCoastTime, getIsoWeekday, listDates } from './coastTime.js';

/**
 * Expands a weekly pattern into the `{ date, time }` occurrences that can become slots, and counts those skipped for
 * being in the past or in the provider's away period.
 */
export function expandSlotPattern({ pattern, provider, now }) {
  const { fromDate, toDate, isoWeekdays, startTimes } = pattern;
  const today = getCoastDate(now);
  const currentTime = getCoastTime(now);

  const allOccurrences = listDates(fromDate, toDate)
    .filter((date) => isoWeekdays.includes(getIsoWeekday(date)))
    .flatMap((date) => [...new Set(startTimes)].map((time) => ({ date, time })));
  const futureOccurrences = allOccurrences.filter(
    ({ date, time }) => date > today || (date === today && time > currentTime),
  );
  const occurrences = futureOccurrences.filter(({ date }) => !isAwayOnDate(provider, date));

  return {
    occurrences,
    pastCount: allOccurrences.length - futureOccurrences.length,
    awayCount: futureOccurrences.length - occurrences.length,
  };
}
