import { useNavigation } from '@react-navigation/native';

import { AsyncContent, Card, Divider, EmptyState, Row, Skeleton, SkeletonGroup, Stack } from '../../components';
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
        <Card padding="none">
          <Skeleton height={80} radius={0} />
          <Stack gap="lg" padding="xl" align="center">
            <Skeleton width={168} height={168} radius={RADII.field} />
            <Skeleton width={120} height={24} />
          </Stack>
          <Divider isDashed />
          <Row padding="lg" justify="between">
            <Skeleton width="40%" height={24} />
            <Skeleton width="30%" height={24} />
          </Row>
        </Card>
        <Card padding="none">
          <Skeleton height={104} radius={0} />
          <Stack gap="sm" padding="lg">
            <Skeleton width="35%" />
            <Skeleton width="60%" height={12} />
          </Stack>
        </Card>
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
