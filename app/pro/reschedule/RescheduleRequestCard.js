import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useState } from 'react';

import { Banner, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { getFirstName } from '../../../functions/domain/normalization';
import { useNow } from '../../../hooks/useNow';
import { useBooking } from '../../bookings/useBooking';
import { DecisionCard } from '../dashboard/DecisionCard';
import { AcceptRescheduleSheet } from './AcceptRescheduleSheet';
import { ChangedTerms } from './ChangedTerms';
import { DeclineRescheduleSheet } from './DeclineRescheduleSheet';

/** Rounds down to whole hours until the last hour. */
function getRoundedMinutesLeft({ expiresAt }, now) {
  const minutes = differenceInMinutes(expiresAt, now, { roundingMethod: 'ceil' });
  return minutes < 60 ? minutes : minutes - (minutes % 60);
}

export function RescheduleRequestCard({ request, onPress }) {
  const { t, formatDateTime, formatDuration, formatError } = useLocalization();
  const now = useNow();
  const { data: booking, status, error, refresh } = useBooking(request.bookingId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const minutesLeft = getRoundedMinutesLeft(request, now);
  if (minutesLeft <= 0) return null;

  const times = { oldStart: formatDateTime(request.oldStart), newStart: formatDateTime(request.newStart) };
  const subtitle = (
    <>
      {`${t('dashboard.move.times', times)}\n`}
      <Text weight="medium" color="warning">
        {t('dashboard.move.timeLeft', { duration: formatDuration(minutesLeft) })}
      </Text>
    </>
  );

  return (
    <>
      <DecisionCard
        icon="swap-horizontal"
        title={t('dashboard.move.title', { name: getFirstName(request.riderName) })}
        subtitle={subtitle}
        onPress={onPress}
        negativeAnswer={{ label: t('dashboard.move.decline'), onPress: () => setOpenSheet('decline') }}
        positiveAnswer={{
          label: t('dashboard.move.accept'),
          isLoading: openSheet === 'accept' && status === 'loading',
          onPress: () => setOpenSheet('accept'),
        }}
      >
        {booking ? <ChangedTerms request={request} booking={booking} /> : null}
        {error ? (
          <Banner tone="danger" message={formatError(error)} action={{ label: t('common.retry'), onPress: refresh }} />
        ) : null}
      </DecisionCard>
      {openSheet === 'accept' && booking ? (
        <AcceptRescheduleSheet request={request} booking={booking} now={now} onClose={closeSheet} />
      ) : null}
      {openSheet === 'decline' ? <DeclineRescheduleSheet request={request} onClose={closeSheet} /> : null}
    </>
  );
}
