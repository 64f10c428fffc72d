import { useState } from 'react';

import { Sheet, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { ActionButton } from '../../shared/ActionButton';
import { AwayConflictSheet } from './AwayConflictSheet';
import { EndAwayPeriodButton } from './EndAwayPeriodButton';
import { PlanningRangeField } from './PlanningRangeField';

export function AwayPeriodSheet({ provider, now, onDone, onClose }) {
  const { api } = useServices();
  const { t, formatDateRange } = useLocalization();
  const isAway = Boolean(provider.awayUntil);
  const [range, setRange] = useState(isAway ? { fromDate: provider.awayFrom, toDate: provider.awayUntil } : null);
  const period = range && formatDateRange(range.fromDate, range.toDate);

  async function saveAwayPeriod(cancellationInput) {
    await api.callFunction('setAwayPeriod', {
      awayFrom: range.fromDate,
      awayUntil: range.toDate,
      ...cancellationInput,
    });
    onDone({ title: t('calendar.away.period', { period }) });
  }

  const submission = useAction(() => saveAwayPeriod({ shouldCancelBookings: false }));
  const hasConflict = submission.error?.reason === 'away_has_bookings';

  const footer = (
    <>
      <ActionButton
        action={submission}
        label={t('calendar.away.save')}
        disabledReason={range ? null : t('calendar.chooseDates')}
      />
      <EndAwayPeriodButton isAway={isAway} onDone={onDone} />
    </>
  );

  return (
    <Sheet title={t('calendar.away.title')} footer={footer} isBusy={submission.isRunning} onClose={onClose}>
      <Text color="textMuted">{t('calendar.away.explanation')}</Text>
      <PlanningRangeField
        provider={provider}
        now={now}
        isInitiallyExpanded={!isAway}
        hint={isAway ? t('calendar.away.replaces') : null}
        value={range}
        onChange={setRange}
      />
      {hasConflict ? (
        <AwayConflictSheet
          initialBookings={submission.error.details.bookings}
          period={period}
          onConfirm={(expectedBookingCount) => saveAwayPeriod({ shouldCancelBookings: true, expectedBookingCount })}
          onClose={submission.clearError}
        />
      ) : null}
    </Sheet>
  );
}
