import { useLocalization } from '../context/LocalizationContext';
import { addDaysToDate, getMonth, getMonthRange } from '../functions/domain/coastTime';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** `month` is 'YYYY-MM'. The arrows stop at the months of `minDate` and `maxDate`. */
export function MonthSwitcher({ month, minDate, maxDate, onMonthChange }) {
  const { t, formatMonth } = useLocalization();
  const { fromDate, toDate } = getMonthRange(month);
  return (
    <Row justify="between">
      <IconButton
        icon="chevron-back"
        label={t('components.calendar.previousMonth')}
        disabled={fromDate <= minDate}
        onPress={() => onMonthChange(getMonth(addDaysToDate(fromDate, -1)))}
      />
      <Text role="heading" aria-live="polite" variant="subheading" align="center">
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('components.calendar.nextMonth')}
        disabled={toDate >= maxDate}
        onPress={() => onMonthChange(getMonth(addDaysToDate(toDate, 1)))}
      />
    </Row>
  );
}
