import { ServiceError } from '../ServiceError';

const REASONS_BY_CODE = {
  'auth/account-exists-with-different-credential': 'email_in_use',
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-credential': 'wrong_credentials',
  'auth/invalid-email': 'invalid_email',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/user-disabled': 'account_disabled',
  'auth/user-not-found': 'wrong_credentials',
  'auth/user-token-expired': 'sign_in_required',
  'auth/wrong-password': 'wrong_credentials',
  'functions/deadline-exceeded': 'offline',
  'functions/unauthenticated': 'sign_in_required',
  'permission-denied': 'not_allowed',
  unavailable: 'offline',
};

function getReason({ code, message, details }) {
  // The Functions SDK gives a failed fetch the code of a server crash, and appends the HTTP status 0 to its message.
  if (code === 'functions/internal' && message.endsWith('[0]')) return 'offline';
  return details?.reason ?? REASONS_BY_CODE[code] ?? 'unknown';
}

export function convertFirebaseError(error) {
  if (error instanceof ServiceError) return error;
  return new ServiceError(getReason(error), error.message, error.details);
}
