import { cancelBooking, createConfirmedBooking } from '../../support/bookingFactories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

/** Runs the job at `instant` and returns every reminder sent so far. */
async function sendRemindersAt(instant) {
  backend.clock.setNow(instant);
  await backend.runJob('sendReminders');
  return backend.listDocuments('notices', { kind: 'session_reminder' });
}

test('reminds the rider of the meeting point and the cash 24 hours before the start', async () => {
  const { rider } = await createConfirmedBooking(backend);

  expect(await sendRemindersAt('2027-03-15T08:00:00Z')).toMatchObject([
    { userId: rider.id, translationParams: { meetingNote: 'North beach, by the blue container', cashDueEgp: 2400 } },
  ]);
});

test('sends nothing one second earlier', async () => {
  await createConfirmedBooking(backend);

  expect(await sendRemindersAt('2027-03-15T07:59:59Z')).toEqual([]);
});

test('reminds once when it runs twice', async () => {
  await createConfirmedBooking(backend);
  await sendRemindersAt('2027-03-15T08:00:00Z');

  expect(await sendRemindersAt('2027-03-15T08:05:00Z')).toHaveLength(1);
});

test('skips a booking made less than 24 hours before its start', async () => {
  backend.clock.setNow('2027-03-15T08:00:01Z');
  await createConfirmedBooking(backend);

  expect(await sendRemindersAt('2027-03-15T08:05:00Z')).toEqual([]);
});

test('skips a cancelled booking', async () => {
  const { booking, rider } = await createConfirmedBooking(backend);
  await cancelBooking(rider, booking, 600);

  expect(await sendRemindersAt('2027-03-15T08:00:00Z')).toEqual([]);
});

test('skips a session that has started', async () => {
  await createConfirmedBooking(backend);

  expect(await sendRemindersAt('2027-03-16T08:00:00Z')).toEqual([]);
});
