import { useState } from 'react';

import { Banner } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useBookingLabels } from '../../bookings/useBookingLabels';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';
import { DecisionCard } from '../dashboard/DecisionCard';

function NoShowSheet({ bookingId, riderFirstName, onClose }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const recording = useAction(async () => {
    await api.callFunction('recordAttendance', { bookingId, attended: false });
    onClose();
  });

  return (
    <ActionConfirmationSheet
      action={recording}
      isDestructive
      title={t('checkIn.attendance.noShowTitle')}
      message={t('checkIn.attendance.noShowMessage', { name: riderFirstName })}
      confirmLabel={t('checkIn.attendance.noShowConfirm')}
      onClose={onClose}
    />
  );
}

export function AttendanceCard({ booking, onPress }) {
  const { api } = useServices();
  const { t, formatDateTime, formatDetails } = useLocalization();
  const { riderFirstName, offerTitle } = useBookingLabels(booking);
  const [isNoShowOpen, setIsNoShowOpen] = useState(false);
  const recording = useAction(() => api.callFunction('recordAttendance', { bookingId: booking.id, attended: true }));

  return (
    <>
      <DecisionCard
        icon="help"
        title={t('checkIn.attendance.title', { name: riderFirstName })}
        subtitle={formatDetails([formatDateTime(booking.start), offerTitle])}
        onPress={onPress}
        negativeAnswer={{ label: t('checkIn.attendance.noShow'), onPress: () => setIsNoShowOpen(true) }}
        positiveAnswer={{
          label: t('checkIn.attendance.attended'),
          isLoading: recording.isRunning,
          onPress: recording.run,
        }}
      >
        {recording.errorMessage ? <Banner tone="danger" message={recording.errorMessage} /> : null}
      </DecisionCard>
      {isNoShowOpen ? (
        <NoShowSheet bookingId={booking.id} riderFirstName={riderFirstName} onClose={() => setIsNoShowOpen(false)} />
      ) : null}
    </>
  );
}
