// Prints as JSON how each 'YYYY-MM-DD HH:mm' argument is converted and formatted in this process's time zone.
import { getCoastDate, getCoastInstant, getIsoWeekday } from '../../../functions/domain/coastTime.js';
import { createFormatters } from '../../../functions/domain/formatters.js';

const { formatDate, formatDateTime } = createFormatters('de');

function convertWallClock(wallClock) {
  const [date, time] = wallClock.split(' ');
  const instant = getCoastInstant(date, time);
  return [instant, getCoastDate(instant), getIsoWeekday(date), formatDate(date), formatDateTime(instant)];
}

const wallClocks = process.argv.slice(2);
console.log(
  JSON.stringify(Object.fromEntries(wallClocks.map((wallClock) => [wallClock, convertWallClock(wallClock)]))),
);
