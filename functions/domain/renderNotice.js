import { createFormatters } from './formatters.js';
import { NOTICE_MESSAGES } from './locales/index.js';
import { createTranslator } from './translator.js';

// Intl formats are slow to construct, and a list renders many notices in one locale.
const localizationsByLocale = new Map();

function getLocalization(locale) {
  if (!localizationsByLocale.has(locale)) {
    const t = createTranslator(locale, NOTICE_MESSAGES[locale]);
    localizationsByLocale.set(locale, { t, ...createFormatters(locale) });
  }
  return localizationsByLocale.get(locale);
}

/** Names, titles and notes are null once their owner's account is deleted. */
function formatParam({ t, formatDateTime, formatDateWithYear, formatMoney }, name, value) {
  switch (name) {
    case 'providerName':
    case 'riderName':
      return value ?? t('deletedUser');
    case 'offerTitle':
      return value ?? t('deletedOffer');
    case 'start':
    case 'newStart':
      return formatDateTime(new Date(value));
    case 'expiresOn':
      return formatDateWithYear(value);
    case 'cashDueEgp':
    case 'refundEgp':
      return formatMoney(value);
    case 'spotCode':
      return t(`spots.${value}`);
    case 'documentKind':
      return t(`documentKinds.${value}`);
    default:
      return value ?? '';
  }
}

/** Returns the notice's `{ title, body }` in `locale`, for the notice list and for its push. */
export function renderNotice({ notice, locale }) {
  const localization = getLocalization(locale);
  const { t, formatList } = localization;
  const values = Object.fromEntries(
    Object.entries(notice.translationParams).map(([name, value]) => [name, formatParam(localization, name, value)]),
  );
  const params = { ...values, meetingPoint: formatList([values.spotCode, values.meetingNote].filter(Boolean)) };
  return { title: t(`notices.${notice.kind}.title`, params), body: t(`notices.${notice.kind}.body`, params) };
}
