import { useState } from 'react';

import { MonthCalendar, SelectField, Sheet } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { addDaysToDate, getMonth } from '../../../functions/domain/coastTime';
import { MAX_DAYS_AHEAD } from '../../../functions/domain/limits';

/** Includes yesterday, because an unscanned booking can be cancelled until 24 hours after its start. */
export function DayField({ date, today, onChange }) {
  const { t, formatLongDate } = useLocalization();
  const [openMonth, setOpenMonth] = useState(null);
  const relativeLabels = { [today]: t('common.today'), [addDaysToDate(today, 1)]: t('dashboard.tomorrow') };

  function selectDate(nextDate) {
    setOpenMonth(null);
    onChange(nextDate);
  }

  return (
    <>
      <SelectField
        icon="calendar-outline"
        label={relativeLabels[date] ?? t('dashboard.weather.day')}
        value={formatLongDate(date)}
        onPress={() => setOpenMonth(getMonth(date))}
      />
      {openMonth ? (
        <Sheet title={t('dashboard.weather.chooseDay')} onClose={() => setOpenMonth(null)}>
          <MonthCalendar
            month={openMonth}
            onMonthChange={setOpenMonth}
            today={today}
            minDate={addDaysToDate(today, -1)}
            maxDate={addDaysToDate(today, MAX_DAYS_AHEAD)}
            selectedDate={date}
            onSelectDate={selectDate}
          />
        </Sheet>
      ) : null}
    </>
  );
}
