import { DateRangeField } from '../../../components';
import { addDaysToDate, getCoastDate, listDates } from '../../../functions/domain/coastTime';
import { MAX_DAYS_AHEAD } from '../../../functions/domain/limits';

/** A date range from today to the planning limit, with the provider's away period marked. */
export function PlanningRangeField({ provider: { awayFrom, awayUntil }, now, ...fieldProps }) {
  const today = getCoastDate(now);
  const awayDates = awayUntil ? listDates(awayFrom < today ? today : awayFrom, awayUntil) : [];
  return (
    <DateRangeField
      today={today}
      maxDate={addDaysToDate(today, MAX_DAYS_AHEAD)}
      marks={Object.fromEntries(awayDates.map((date) => [date, { isAway: true }]))}
      {...fieldProps}
    />
  );
}
