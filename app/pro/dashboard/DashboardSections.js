import { useNavigation } from '@react-navigation/native';

import { Banner, Card, EmptyState, SectionHeader } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { getCoastDate } from '../../../functions/domain/coastTime';
import { AttendanceCard } from '../checkIn/AttendanceCard';
import { RescheduleRequestCard } from '../reschedule/RescheduleRequestCard';
import { DashboardLinks } from './DashboardLinks';
import { QuickActions } from './QuickActions';
import { SessionFigures } from './SessionFigures';
import { SessionGroup } from './SessionGroup';
import { getSessionTotals } from './sessionTotals';
import { SetupChecklist } from './SetupChecklist';

/** A rejected provider with bookings gets a banner, because the checklist would push their riders off the screen. */
function SetupStatus({ dashboard: { provider, hasSchedule, setupSteps } }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  if (hasSchedule && provider.verificationStatus === 'rejected') {
    return (
      <Banner
        tone="danger"
        title={t('dashboard.rejectedWithBookings')}
        message={provider.rejectionReason}
        isUserText
        action={{ label: t('dashboard.setup.documents.title'), onPress: () => navigation.navigate('Verification') }}
      />
    );
  }
  return setupSteps ? <SetupChecklist steps={setupSteps} rejectionReason={provider.rejectionReason} /> : null;
}

function TodaySessions({ sessions, now }) {
  const { t } = useLocalization();
  return (
    <>
      <SectionHeader title={t('common.today')} />
      {sessions.length > 0 ? (
        <SessionGroup sessions={sessions} now={now} />
      ) : (
        <Card padding="xs">
          <EmptyState
            isCompact
            title={t('dashboard.noSessionsToday.title')}
            message={t('dashboard.noSessionsToday.message')}
          />
        </Card>
      )}
    </>
  );
}

/** Everything between the hero and the list of coming days. */
export function DashboardSections({ dashboard, now, errorBanner }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { provider, hasSchedule, requests, unscannedBookings, todaySessions } = dashboard;
  const openBooking = (bookingId) => navigation.navigate('BookingDetail', { bookingId });

  return (
    <>
      {hasSchedule ? (
        <>
          <Card padding="md">
            <SessionFigures {...getSessionTotals(todaySessions)} />
          </Card>
          <QuickActions today={getCoastDate(now)} />
        </>
      ) : null}
      <SetupStatus dashboard={dashboard} />
      {errorBanner}
      {requests.map((request) => (
        <RescheduleRequestCard key={request.id} request={request} onPress={() => openBooking(request.bookingId)} />
      ))}
      {hasSchedule ? <TodaySessions sessions={todaySessions} now={now} /> : null}
      {unscannedBookings.map((booking) => (
        <AttendanceCard key={booking.id} booking={booking} onPress={() => openBooking(booking.id)} />
      ))}
      {hasSchedule || provider.certificate ? <DashboardLinks provider={provider} /> : null}
      {hasSchedule ? <SectionHeader title={t('dashboard.comingDays')} /> : null}
    </>
  );
}
