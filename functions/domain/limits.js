export const MAX_NAME_LENGTH = 80;
export const MAX_LONG_TEXT_LENGTH = 2000;
export const MAX_REVIEW_LENGTH = 1000;
export const MAX_MEETING_NOTE_LENGTH = 200;

export const PRICE_EGP_RANGE = { min: 50, max: 200_000 };
export const DURATION_MIN_RANGE = { min: 30, max: 600 };
export const RIDER_COUNT_RANGE = { min: 1, max: 20 };
export const INSTRUCTOR_COUNT_RANGE = { min: 1, max: 50 };
export const STAR_RANGE = { min: 1, max: 5 };

export const MAX_SLOTS_PER_CALL = 1000;
export const MAX_DAYS_AHEAD = 365;
export const MAX_LIVE_HOLDS = 3;
export const MAX_BLOCKED_USERS = 200;

export const MAX_UPLOAD_MEGABYTES = 10;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;

export const RATE_LIMITS = {
  wrongCheckInCode: { maxCount: 10, windowMinutes: 10, reason: 'too_many_wrong_codes' },
  upload: { maxCount: 30, windowMinutes: 24 * 60, reason: 'too_many_uploads' },
  report: { maxCount: 20, windowMinutes: 24 * 60, reason: 'too_many_reports' },
};
