export const MAX_REPORT_TEXT_LENGTH = 1000;

/** The categories that a reporter chooses from, by target type. */
export const REPORT_CATEGORIES = {
  provider: ['false_information', 'unsafe', 'offensive', 'spam', 'other'],
  review: ['false_information', 'offensive', 'spam', 'other'],
  message: ['harassment', 'offensive', 'spam', 'other'],
  booking: ['coach_absent', 'wrong_no_show', 'unsafe', 'other'],
};
export const REPORT_TARGET_TYPES = Object.keys(REPORT_CATEGORIES);

const RESOLUTIONS_BY_TARGET_TYPE = {
  provider: ['reject_provider', 'dismiss'],
  review: ['remove_content', 'remove_reply', 'dismiss'],
  message: ['remove_content', 'reject_provider', 'dismiss'],
  booking: ['record_attendance', 'refund_deposit', 'reject_provider', 'dismiss'],
};
export const REPORT_RESOLUTIONS = [...new Set(Object.values(RESOLUTIONS_BY_TARGET_TYPE).flat())];

/** Returns the resolutions that a verifier can choose for `report`. */
export function getReportResolutions({ targetType, providerId, content }) {
  return RESOLUTIONS_BY_TARGET_TYPE[targetType].filter((resolution) => {
    if (resolution === 'reject_provider') return Boolean(providerId);
    if (resolution === 'remove_reply') return Boolean(content.reply);
    return true;
  });
}
