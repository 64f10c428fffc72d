import { createCheckedInBooking, createConfirmedBooking, readBooking } from '../../support/bookingFactories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

function completeBookingsAt(instant = '2027-03-17T08:00:00Z') {
  backend.clock.setNow(instant);
  return backend.runJob('completeBookings');
}

const listInvitations = () => backend.listDocuments('notices', { kind: 'review_invitation' });

test.each([
  ['2027-03-17T07:59:59Z', 'checked_in'],
  ['2027-03-17T08:00:00Z', 'completed'],
])('at %s leaves a scanned session of 2027-03-16T08:00Z %s', async (instant, status) => {
  const { booking } = await createCheckedInBooking(backend);

  await completeBookingsAt(instant);

  expect(await readBooking(backend, booking)).toMatchObject({ status });
});

test('leaves an unscanned booking confirmed', async () => {
  const { booking } = await createConfirmedBooking(backend);

  await completeBookingsAt();

  expect(await readBooking(backend, booking)).toMatchObject({ status: 'confirmed' });
});

test('invites the rider to review once when it runs twice', async () => {
  const { rider } = await createCheckedInBooking(backend);

  await completeBookingsAt();
  await completeBookingsAt();

  expect(await listInvitations()).toMatchObject([{ userId: rider.id }]);
});

test('sends no invitation after the review period', async () => {
  await createCheckedInBooking(backend);

  await completeBookingsAt('2027-05-15T10:00:01Z');

  expect(await listInvitations()).toEqual([]);
});

test.each(['riderId', 'providerId'])('completes a booking whose %s is null without an invitation', async (field) => {
  const { booking } = await createCheckedInBooking(backend);
  await backend.db.doc(`bookings/${booking.id}`).update({ [field]: null });

  await completeBookingsAt();

  expect(await readBooking(backend, booking)).toMatchObject({ status: 'completed' });
  expect(await listInvitations()).toEqual([]);
});
