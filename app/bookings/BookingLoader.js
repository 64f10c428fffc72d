import { useNavigation } from '@react-navigation/native';

import { AsyncContent, EmptyState, Skeleton, SkeletonGroup, Stack } from '../../components';
import { RADII } from '../../constants/theme';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { SignInPrompt } from '../shared/SignInPrompt';
import { useBooking } from './useBooking';

function BookingSkeleton() {
  return (
    <SkeletonGroup>
      <Stack gap="md">
        <Skeleton height={320} radius={RADII.card} />
        <Skeleton height={140} radius={RADII.card} />
        <Skeleton height={44} radius={RADII.field} />
      </Stack>
    </SkeletonGroup>
  );
}

function BookingFallback({ query, skeleton }) {
  const navigation = useNavigation();
  const { role } = useAuth();
  const { t } = useLocalization();

  if (!role) {
    return (
      <SignInPrompt icon="ticket-outline" title={t('bookings.guest.title')} message={t('bookings.guest.message')} />
    );
  }
  if (query.error?.reason !== 'not_allowed') return <AsyncContent state={query} skeleton={skeleton} />;
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t('bookings.unavailable.title')}
      message={t('bookings.unavailable.message')}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}

/** Renders the screen `children(booking)`, or a screen named `title` that tells why there is no booking to show. */
export function BookingLoader({ bookingId, title, skeleton = <BookingSkeleton />, children }) {
  const query = useBooking(bookingId);
  if (query.status === 'ready') return children(query.data);

  return (
    <AppScreen header={<BackHeader title={title} />}>
      <BookingFallback query={query} skeleton={skeleton} />
    </AppScreen>
  );
}
