const REFUSAL_APPEARANCES = {
  scan_too_early: { icon: 'time-outline', tone: 'warning' },
  scan_too_late: { icon: 'hourglass-outline', tone: 'warning' },
  already_checked_in: { icon: 'checkmark-done', tone: 'warning' },
  booking_cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  invalid_qr_payload: { icon: 'qr-code-outline', tone: 'danger' },
  wrong_provider: { icon: 'people-outline', tone: 'danger' },
  unknown_check_in_code: { icon: 'search-outline', tone: 'danger' },
  too_many_wrong_codes: { icon: 'lock-closed-outline', tone: 'danger' },
};

function getFailureMessage(error, { t, formatDateTime, formatError }) {
  if (error.reason === 'scan_too_early')
    return t('checkIn.opensAt', { time: formatDateTime(new Date(error.details.opensAt)) });
  return error.reason === 'invalid_qr_payload' ? t('checkIn.invalidQrPayload') : formatError(error);
}

/** Returns `{ icon, tone, title, message, canRetry }` for a failed check-in. */
export function describeFailure(error, localization) {
  const { t } = localization;
  const message = getFailureMessage(error, localization);
  const appearance = REFUSAL_APPEARANCES[error.reason];
  return appearance
    ? { ...appearance, title: t(`checkIn.failures.${error.reason}`), message, canRetry: false }
    : { icon: 'alert-circle-outline', tone: 'danger', title: t('checkIn.failures.unknown'), message, canRetry: true };
}
