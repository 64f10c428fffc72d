import { HttpsError } from 'firebase-functions/https';

const STATUS_CODES = {
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  retry_later: 'aborted',
  sign_in_required: 'unauthenticated',
  wrong_role: 'permission-denied',
};

/** An expected failure. The app translates `errors.<reason>` with `details` as its parameters. */
export class RefusalError extends HttpsError {
  constructor(reason, message, details = {}) {
    super(STATUS_CODES[reason] ?? 'failed-precondition', message, { ...details, reason });
  }
}
