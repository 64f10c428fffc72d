import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AsyncContent, Card, EmptyState, MonthCalendar } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { isAwayOnDate } from '../../../functions/domain/availability';
import { getMonth, getMonthRange, listDates } from '../../../functions/domain/coastTime';
import { SlotPickerSkeleton } from './SlotPickerSkeleton';
import { SlotTimes } from './SlotTimes';

function OpenDatesCard({ provider, selection: { today, openDates, selectableDates, isUnlisted, date, selectDate } }) {
  const [month, setMonth] = useState(getMonth(date));
  const { fromDate, toDate } = getMonthRange(month);

  function getMark(markedDate) {
    if (markedDate >= today && isAwayOnDate(provider, markedDate)) return { isAway: true, isDisabled: true };
    if (openDates.includes(markedDate)) return { dots: ['accent'] };
    return { isDisabled: !isUnlisted && !selectableDates.includes(markedDate) };
  }

  return (
    <Card padding="xs">
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        today={today}
        minDate={today}
        maxDate={isUnlisted ? undefined : selectableDates.at(-1)}
        marks={Object.fromEntries(listDates(fromDate, toDate).map((markedDate) => [markedDate, getMark(markedDate)]))}
        selectedDate={date}
        onSelectDate={selectDate}
      />
    </Card>
  );
}

/** The open dates and the selected date's times. `children` follow them, unless there is no date to select. */
export function SlotCalendar({ provider, dateSelection, slotSelection, children }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { listingQuery, date } = dateSelection;

  if (listingQuery.status !== 'ready') return <AsyncContent state={listingQuery} skeleton={<SlotPickerSkeleton />} />;
  if (!date) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('payment.slots.noDates.title')}
        message={t('payment.slots.noDates.message')}
        action={{ label: t('common.goBack'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <>
      <OpenDatesCard provider={provider} selection={dateSelection} />
      <SlotTimes date={date} selection={slotSelection} />
      {children}
    </>
  );
}
