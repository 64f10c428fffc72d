import { useLocalization } from '../../context/LocalizationContext';
import { addDaysToDate, getCoastDate } from '../../functions/domain/coastTime';
import { useNow } from '../../hooks/useNow';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** Returns formats of a past instant that are relative to the coast's current date. */
export function useRelativeDates() {
  const { t, formatDate, formatDateWithYear, formatList, formatTime } = useLocalization();
  const today = getCoastDate(useNow());
  const yesterday = addDaysToDate(today, -1);
  const firstDateWithoutYear = addDaysToDate(today, -MAX_DAYS_WITHOUT_YEAR);

  function formatRelativeDay(instant) {
    const date = getCoastDate(instant);
    if (date === today) return t('common.today');
    if (date === yesterday) return t('common.yesterday');
    return date < firstDateWithoutYear ? formatDateWithYear(date) : formatDate(date);
  }

  function formatRelativeDateTime(instant) {
    return formatList([formatRelativeDay(instant), formatTime(instant)]);
  }

  function formatTimeOrDay(instant) {
    return getCoastDate(instant) === today ? formatTime(instant) : formatRelativeDay(instant);
  }

  return { formatRelativeDay, formatRelativeDateTime, formatTimeOrDay };
}
