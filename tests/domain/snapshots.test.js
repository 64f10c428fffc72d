import { Timestamp as AdminTimestamp } from 'firebase-admin/firestore';
import { Timestamp as ClientTimestamp } from 'firebase/firestore';

import { parseSnapshot } from '../../functions/domain/snapshots.js';
import { NOW } from '../support/builders.js';

function buildSnapshot(fields) {
  return { id: 'document-1', data: jest.fn(() => fields) };
}

test.each([
  ['Admin', AdminTimestamp],
  ['client', ClientTimestamp],
])('a Timestamp of the %s SDK becomes a Date', (_, Timestamp) => {
  expect(parseSnapshot(buildSnapshot({ start: Timestamp.fromDate(NOW) }))).toEqual({ id: 'document-1', start: NOW });
});

test('other values are unchanged', () => {
  const fields = { closedAt: null, booked: 0, active: false, bio: '', spots: ['dahab'], meetingPoint: { lat: 28 } };

  expect(parseSnapshot(buildSnapshot(fields))).toEqual({ id: 'document-1', ...fields });
});

test('a map with the key toDate, such as an offer id that a provider chose, is not taken for a Timestamp', () => {
  const offers = { toDate: { priceEgp: 3000 } };

  expect(parseSnapshot(buildSnapshot({ offers }))).toEqual({ id: 'document-1', offers });
});

test('a missing document is null', () => {
  expect(parseSnapshot(buildSnapshot(undefined))).toBeNull();
});

test('a pending server timestamp is requested as an estimate, not as null', () => {
  const snapshot = buildSnapshot({});

  parseSnapshot(snapshot);

  expect(snapshot.data).toHaveBeenCalledWith({ serverTimestamps: 'estimate' });
});
