/** Omits 0, O, 1, I and L, which are easily confused. */
export const CHECK_IN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CHECK_IN_CODE_LENGTH = 6;

const QR_PAYLOAD_PATTERN = /^bahari:checkin:([\w-]{1,128}):([\w-]{1,128})$/;

export function encodeQrPayload({ bookingId, qrToken }) {
  return `bahari:checkin:${bookingId}:${qrToken}`;
}

/** Returns `{ bookingId, qrToken }`, or null if `payload` is not a Bahari check-in code. */
export function decodeQrPayload(payload) {
  const match = QR_PAYLOAD_PATTERN.exec(payload);
  return match && { bookingId: match[1], qrToken: match[2] };
}
