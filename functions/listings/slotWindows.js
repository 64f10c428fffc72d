// A slot window is `{ fromDate, toDate, slots }`: a date range and every slot that decides its availability.
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import { addDaysToDate, getCoastInstant } from '../domain/coastTime.js';
import { DURATION_MIN_RANGE } from '../domain/limits.js';
import { readDocuments } from '../runtime/documents.js';

function groupConsecutiveDates(dates) {
  const ranges = [];
  for (const date of [...new Set(dates)].sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange?.toDate === addDaysToDate(date, -1)) lastRange.toDate = date;
    else ranges.push({ fromDate: date, toDate: date });
  }
  return ranges;
}

function getInterval({ fromDate, toDate }) {
  return { start: getCoastInstant(fromDate), end: getCoastInstant(addDaysToDate(toDate, 1)) };
}

async function readSlotsInInterval({ db }, transaction, { providerId, start, end }) {
  const query = db
    .collection('slots')
    .where('providerId', '==', providerId)
    .where('start', '>', subMinutes(start, DURATION_MIN_RANGE.max))
    .where('start', '<', end)
    .orderBy('start');
  return (await readDocuments(query, transaction)).filter((slot) => slot.end > start);
}

async function readSlotWindow(dependencies, transaction, { providerId, range }) {
  const interval = getInterval(range);
  const slots = await readSlotsInInterval(dependencies, transaction, { providerId, ...interval });
  if (slots.every((slot) => slot.start >= interval.start && slot.end <= interval.end)) return { ...range, slots };

  // A slot that crosses midnight shares an instructor with the adjacent date, whose availability can thus change too.
  const widerRange = { fromDate: addDaysToDate(range.fromDate, -1), toDate: addDaysToDate(range.toDate, 1) };
  const { start, end } = getInterval(widerRange);
  const widerInterval = { start, end: addMinutes(end, DURATION_MIN_RANGE.max) };
  return {
    ...widerRange,
    slots: await readSlotsInInterval(dependencies, transaction, { providerId, ...widerInterval }),
  };
}

/** Returns one slot window for each run of consecutive `dates`. */
export function readSlotWindows(dependencies, transaction, { providerId, dates }) {
  return Promise.all(
    groupConsecutiveDates(dates).map((range) => readSlotWindow(dependencies, transaction, { providerId, range })),
  );
}
