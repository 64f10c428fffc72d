import { createContext, use, useMemo } from 'react';

import { createFormatters } from '../functions/domain/formatters';
import { createTranslator, isRtlLocale } from '../functions/domain/translator';
import { loadMessages } from '../locales';

const LocalizationContext = createContext(null);

function createLocalization(locale) {
  const t = createTranslator(locale, loadMessages(locale));

  function formatDuration(durationMin) {
    const hours = Math.floor(durationMin / 60);
    const minutes = durationMin % 60;
    if (minutes === 0) return t('common.hours', { hours });
    return hours < 2 ? t('common.minutes', { minutes: durationMin }) : t('common.hoursAndMinutes', { hours, minutes });
  }

  /** Translates a failure from `services`, which carries a snake_case `reason` and its `details`. */
  function formatError({ reason = 'unknown', details }) {
    if (reason === 'invalid_input' && details?.limit) return t(`validation.${details.code}`, details);
    return t(`errors.${reason}`, { ...details, defaultValue: t('errors.unknown') });
  }

  return { locale, isRtl: isRtlLocale(locale), t, formatDuration, formatError, ...createFormatters(locale) };
}

export function LocalizationProvider({ locale, children }) {
  const localization = useMemo(() => createLocalization(locale), [locale]);
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export function useLocalization() {
  return use(LocalizationContext);
}
