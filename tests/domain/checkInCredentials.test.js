import { CHECK_IN_CODE_ALPHABET, decodeQrPayload, encodeQrPayload } from '../../functions/domain/checkInCredentials.js';

test('the code alphabet has the 31 digits and capitals other than 0, O, 1, I and L', () => {
  expect(CHECK_IN_CODE_ALPHABET).toMatch(/^[2-9A-HJKMNP-Z]+$/);
  expect(new Set(CHECK_IN_CODE_ALPHABET).size).toBe(31);
});

test('a QR payload decodes to its booking id and base64url token', () => {
  const credential = { bookingId: 'rider-1_request-1', qrToken: 'Jx2mQ8vT-nB5cR7y_0pLwA' };

  expect(decodeQrPayload(encodeQrPayload(credential))).toEqual(credential);
});

test.each([
  ['empty text', ''],
  ['a URL', 'https://example.com/bahari:checkin:booking-1:token'],
  ['a missing token', 'bahari:checkin:booking-1:'],
  ['an extra part', 'bahari:checkin:booking-1:token:extra'],
  ['a path as booking id', 'bahari:checkin:a/b:token'],
  ['an oversized token', `bahari:checkin:booking-1:${'a'.repeat(129)}`],
])('decodeQrPayload returns null for %s', (_, payload) => {
  expect(decodeQrPayload(payload)).toBeNull();
});
