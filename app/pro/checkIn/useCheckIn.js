import { useRef, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { decodeQrPayload } from '../../../functions/domain/checkInCredentials';

/**
 * Checks in one ticket at a time. `attempt` is `{}`, `{ isPending }`, `{ bookingId }` after a success, or
 * `{ error, code }` after a failure. A `code` is `{ checkInCode }` or `{ bookingId, qrToken }`.
 */
export function useCheckIn() {
  const { api, device } = useServices();
  const [attempt, setAttempt] = useState({});
  // The camera can report a QR code again before the next render.
  const isScanLockedRef = useRef(false);
  // A failed call may have reached the server. Sending the same requestId again makes it a retry, not a second scan.
  const requestIdsRef = useRef(new Map());

  function reportFailure(error, code) {
    device.haptics.notifyError();
    setAttempt({ error, code });
  }

  async function submitCode(code) {
    const codeKey = code.checkInCode ?? code.qrToken;
    const requestId = requestIdsRef.current.get(codeKey) ?? device.createId();
    requestIdsRef.current.set(codeKey, requestId);
    setAttempt({ isPending: true });
    try {
      const { bookingId } = await api.callFunction('scanCheckIn', { requestId, ...code });
      requestIdsRef.current.delete(codeKey);
      device.haptics.notifySuccess();
      setAttempt({ bookingId });
    } catch (error) {
      reportFailure(error, code);
    }
  }

  /** Ignores every later payload until `resetAttempt`. */
  function submitQrPayload(payload) {
    if (isScanLockedRef.current) return;
    isScanLockedRef.current = true;
    const code = decodeQrPayload(payload);
    if (code) submitCode(code);
    else reportFailure({ reason: 'invalid_qr_payload' });
  }

  function resetAttempt() {
    isScanLockedRef.current = false;
    setAttempt({});
  }

  return { attempt, submitCode, submitQrPayload, resetAttempt };
}
