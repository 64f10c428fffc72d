import { useCallback, useState } from 'react';

import { Banner, Button, EmptyState, Header } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { getCoastDate } from '../../../functions/domain/coastTime';
import { useNow } from '../../../hooks/useNow';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { AppScreen } from '../../shared/AppScreen';
import { AddSlotsSheet } from './AddSlotsSheet';
import { Agenda } from './Agenda';
import { AwayPeriodSheet } from './AwayPeriodSheet';
import { CalendarToolbar } from './CalendarToolbar';
import { RemoveSlotsSheet } from './RemoveSlotsSheet';
import { SlotSheet } from './SlotSheet';
import { useCalendarLock } from './useCalendarLock';

function CalendarFooter({ outcome, isLocked, onAddSlots }) {
  const { t } = useLocalization();
  const offlineReason = useOfflineReason();
  return (
    <>
      {outcome ? <Banner tone="success" title={outcome.title} message={outcome.message} /> : null}
      {isLocked ? null : (
        <Button icon="add" label={t('calendar.add.title')} disabledReason={offlineReason} onPress={onAddSlots} />
      )}
    </>
  );
}

/** Each sheet reports success with `onDone({ title, message?, date? })`: the text to show and the date to select. */
export function ProviderCalendar({ provider, offers, hasSlots }) {
  const { device } = useServices();
  const { t } = useLocalization();
  const now = useNow();
  const today = getCoastDate(now);
  const lock = useCalendarLock({ provider, offers });
  const [date, setDate] = useState(today);
  const [sheet, setSheet] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const editSlot = useCallback((slot) => setSheet({ name: 'slot', slot }), []);
  const editAwayPeriod = () => setSheet({ name: 'away' });

  function selectDate(nextDate) {
    setDate(nextDate);
    setOutcome(null);
  }

  function showOutcome(nextOutcome) {
    device.haptics.notifySuccess();
    setSheet(null);
    setOutcome(nextOutcome);
    if (nextOutcome.date) setDate(nextOutcome.date);
  }

  if (lock && !hasSlots) {
    return (
      <AppScreen header={<Header isLarge title={t('common.tabs.calendar')} />}>
        <EmptyState {...lock} />
      </AppScreen>
    );
  }

  const sheetProps = { provider, onDone: showOutcome, onClose: () => setSheet(null) };
  const rangeSheetProps = { ...sheetProps, offers, now, initialDate: date < today ? today : date };
  const footer = (
    <CalendarFooter outcome={outcome} isLocked={Boolean(lock)} onAddSlots={() => setSheet({ name: 'add' })} />
  );

  return (
    <AppScreen
      header={<CalendarToolbar onEditAwayPeriod={editAwayPeriod} onRemoveSlots={() => setSheet({ name: 'remove' })} />}
      footer={lock && !outcome ? null : footer}
      isScrollable={false}
    >
      <Agenda
        provider={provider}
        date={date}
        now={now}
        lock={lock}
        onSelectDate={selectDate}
        onEditSlot={editSlot}
        onEditAwayPeriod={editAwayPeriod}
      />
      {sheet?.name === 'add' && !lock ? <AddSlotsSheet {...rangeSheetProps} /> : null}
      {sheet?.name === 'remove' ? <RemoveSlotsSheet {...rangeSheetProps} /> : null}
      {sheet?.name === 'away' ? <AwayPeriodSheet {...sheetProps} now={now} /> : null}
      {sheet?.name === 'slot' ? <SlotSheet {...sheetProps} slot={sheet.slot} /> : null}
    </AppScreen>
  );
}
