// Timeouts and contention cannot be produced on demand by the emulators, so `fetch` answers the real Functions SDK.
import { initializeApp } from 'firebase/app';
import { enableNetwork, onSnapshot } from 'firebase/firestore';

import { createApi } from '../../services/api';

jest.mock('firebase/firestore');
jest.useFakeTimers();

const RETRY_LATER = { status: 409, body: { error: { status: 'ABORTED', details: { reason: 'retry_later' } } } };

const fetchMock = jest.spyOn(globalThis, 'fetch');
const uploadFile = jest.fn();
const api = createApi({
  firebase: {
    app: initializeApp({ projectId: 'demo-requests', apiKey: 'unused' }),
    auth: { currentUser: { getIdToken: async () => 'id-token' } },
  },
  functionsUrl: 'https://functions.test',
  socialSignIn: { providerIds: [] },
  uploadFile,
});

function queueResponses(responses) {
  responses.forEach(({ status, body }) => fetchMock.mockResolvedValueOnce({ status, json: async () => body }));
}

/** Returns the result or error that `request` has after `durationMs`, or undefined if it is still pending. */
async function getOutcome(request, durationMs) {
  const recordOutcome = jest.fn();
  request.then(recordOutcome, recordOutcome);
  await jest.advanceTimersByTimeAsync(durationMs);
  return recordOutcome.mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  fetchMock.mockImplementation(() => new Promise(() => {}));
});

describe('callFunction', () => {
  test('repeats a call with the same data after retry_later', async () => {
    queueResponses([RETRY_LATER, { status: 200, body: { result: { bookingId: 'booking-1' } } }]);

    const outcome = await getOutcome(api.callFunction('createHold', { requestId: 'r1' }), 500);

    expect(outcome).toEqual({ bookingId: 'booking-1' });
    expect(fetchMock.mock.calls.map(([, { body }]) => body)).toEqual(Array(2).fill('{"data":{"requestId":"r1"}}'));
  });

  test('fails with retry_later after 4 attempts in 5 seconds', async () => {
    queueResponses(Array(4).fill(RETRY_LATER));

    expect(await getOutcome(api.callFunction('createHold'), 5000)).toMatchObject({ reason: 'retry_later' });
    expect(fetchMock).toHaveBeenCalledTimes(4);
  });

  test.each([
    ['slot_full', 400, { status: 'FAILED_PRECONDITION', details: { reason: 'slot_full' } }],
    ['unknown', 500, { status: 'INTERNAL', message: 'INTERNAL' }],
  ])('fails with %s after one response with status %i', async (reason, status, error) => {
    queueResponses([{ status, body: { error } }]);

    expect(await getOutcome(api.callFunction('createHold'), 5000)).toMatchObject({ reason });
    expect(fetchMock).toHaveBeenCalledTimes(1);
  });
});

describe('on a silent connection', () => {
  test('a call fails with offline after 30 seconds and reopens the connection', async () => {
    const request = api.callFunction('createHold');

    expect(await getOutcome(request, 29_999)).toBeUndefined();
    expect(await getOutcome(request, 1)).toMatchObject({ reason: 'offline' });
    expect(enableNetwork).toHaveBeenCalledTimes(1);
  });

  test('a subscription reopens the connection after 10 seconds', async () => {
    api.subscribe('getUser', { userId: 'rider-1' }, {});

    await jest.advanceTimersByTimeAsync(10_000);

    expect(enableNetwork).toHaveBeenCalledTimes(1);
  });

  test('the backend is reported unreachable after 10 seconds without any snapshot', () => {
    const onReachability = jest.fn();
    api.subscribeToReachability(onReachability);

    jest.advanceTimersByTime(10_000);

    expect(onReachability.mock.calls).toEqual([[false]]);
  });
});

test('a connection that reopens within 3 seconds is not reported unreachable', () => {
  const onReachability = jest.fn();
  api.subscribeToReachability(onReachability);
  const [, , emitSnapshot] = onSnapshot.mock.lastCall;

  emitSnapshot({ metadata: { fromCache: true } });
  jest.advanceTimersByTime(2999);
  emitSnapshot({ metadata: { fromCache: false } });
  jest.advanceTimersByTime(60_000);

  expect(onReachability.mock.calls).toEqual([[true]]);
});

describe('uploadMedia', () => {
  test('sends the file with the ID token, and returns the response', async () => {
    uploadFile.mockResolvedValueOnce({ status: 200, body: '{"documentId":"document-1"}' });

    expect(await api.uploadMedia({ kind: 'id', file: { uri: 'file:///id.jpg' } })).toEqual({
      documentId: 'document-1',
    });
    expect(uploadFile.mock.lastCall[0]).toMatchObject({
      url: 'https://functions.test/uploadMedia?kind=id',
      headers: { Authorization: 'Bearer id-token' },
      file: { uri: 'file:///id.jpg' },
    });
  });

  test.each([
    ['wrong_role', 403, '{"error":{"details":{"reason":"wrong_role"}}}'],
    ['unknown', 403, '<html>Forbidden</html>'],
    ['unknown', 500, 'Internal Server Error'],
  ])('fails with %s for status %i and the body %s', async (reason, status, body) => {
    uploadFile.mockResolvedValueOnce({ status, body });

    await expect(api.uploadMedia({ kind: 'id' })).rejects.toMatchObject({ name: 'ServiceError', reason });
  });
});
