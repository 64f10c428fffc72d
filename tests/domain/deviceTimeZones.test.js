import { execFileSync } from 'node:child_process';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, 'support/printCoastTimes.mjs');

/** Cairo wall clock to its instant, date, ISO weekday, formatted date, and formatted date and time. */
const EXPECTED_CONVERSIONS = {
  '2027-07-15 00:00': ['2027-07-14T21:00:00.000Z', '2027-07-15', 4, 'Do., 15. Juli', 'Do., 15. Juli, 00:00'],
  '2027-07-15 23:59': ['2027-07-15T20:59:00.000Z', '2027-07-15', 4, 'Do., 15. Juli', 'Do., 15. Juli, 23:59'],
  // Inside the DST gap of New York, Berlin and Cairo, in that order.
  '2027-03-14 02:30': ['2027-03-14T00:30:00.000Z', '2027-03-14', 7, 'So., 14. März', 'So., 14. März, 02:30'],
  '2027-03-28 02:30': ['2027-03-28T00:30:00.000Z', '2027-03-28', 7, 'So., 28. März', 'So., 28. März, 02:30'],
  '2027-04-30 00:00': ['2027-04-29T22:00:00.000Z', '2027-04-30', 5, 'Fr., 30. Apr.', 'Fr., 30. Apr., 01:00'],
};

// Jest gives tests a copy of process.env, so only a child process can run in another time zone.
test.each(['America/New_York', 'Europe/Berlin', 'Africa/Cairo', 'Pacific/Kiritimati'])(
  "a device in %s gets Cairo's dates and times",
  (timeZone) => {
    const output = execFileSync(process.execPath, [SCRIPT_PATH, ...Object.keys(EXPECTED_CONVERSIONS)], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual(EXPECTED_CONVERSIONS);
  },
);
