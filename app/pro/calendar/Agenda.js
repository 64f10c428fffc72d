import { AsyncList, Banner, IconTile, ListCard, ListRow, ListSkeleton, Stack, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { isAwayOnDate } from '../../../functions/domain/availability';
import { getCoastDate, getMonth } from '../../../functions/domain/coastTime';
import { useQuery } from '../../../hooks/useQuery';
import { DayHeader } from './DayHeader';
import { MonthCard } from './MonthCard';
import { SlotCard } from './SlotCard';
import { useMonthSlots } from './useMonthSlots';

function EmptyDay({ canAddSessions }) {
  const { t } = useLocalization();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="sunny-outline" />}
        title={t('calendar.emptyDay')}
        subtitle={canAddSessions ? t('calendar.emptyDayHint') : null}
      />
    </ListCard>
  );
}

/** The month of `date`, followed by that date's slots and riders. */
export function Agenda({ provider, date, now, lock, onSelectDate, onEditSlot, onEditAwayPeriod }) {
  const { t, formatError } = useLocalization();
  const today = getCoastDate(now);
  const slots = useMonthSlots({ provider, month: getMonth(date), now });
  const daySlots = slots.data.filter((slot) => slot.date === date);
  const bookingParams = daySlots.some(({ booked }) => booked > 0) && { providerId: provider.id, date };
  const bookings = useQuery('listSeatOccupyingBookings', bookingParams, { cacheKey: `dayBookings/${date}` });

  // A grid without its slots would look like an empty month, and would push the error out of view.
  const hasFailed = slots.status === 'error' || slots.status === 'offline';

  const header = (
    <Stack gap="sm">
      {lock ? <Banner {...lock} /> : null}
      <MonthCard
        provider={provider}
        slots={slots.data}
        today={today}
        selectedDate={date}
        isCollapsed={hasFailed}
        onSelectDate={onSelectDate}
      />
      {hasFailed ? null : (
        <DayHeader
          provider={provider}
          date={date}
          today={today}
          daySlots={daySlots}
          onEditAwayPeriod={onEditAwayPeriod}
        />
      )}
      {bookings.error ? (
        <Banner
          tone="danger"
          message={formatError(bookings.error)}
          action={{ label: t('common.retry'), onPress: bookings.refresh }}
        />
      ) : null}
    </Stack>
  );

  const timeZoneNote = (
    <Text variant="caption" color="textMuted" align="center">
      {t('common.egyptTime')}
    </Text>
  );

  return (
    <AsyncList
      state={slots}
      items={daySlots}
      header={header}
      footer={daySlots.length > 0 ? timeZoneNote : null}
      skeleton={<ListSkeleton count={2} />}
      empty={isAwayOnDate(provider, date) ? null : <EmptyDay canAddSessions={!lock && date >= today} />}
      renderItem={({ item }) => <SlotCard slot={item} dayBookings={bookings.data} now={now} onEdit={onEditSlot} />}
    />
  );
}
