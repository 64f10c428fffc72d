import { useNavigation } from '@react-navigation/native';

import { Card, IconTile, Row, Stack, Text } from '../../../components';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { getCoastDate } from '../../../functions/domain/coastTime';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { useQuery } from '../../../hooks/useQuery';
import { usePushRegistration } from '../../notices/usePushRegistration';
import { ActionButton } from '../../shared/ActionButton';
import { useSearch } from '../SearchProvider';

function WaitlistControl({ providerId }) {
  const navigation = useNavigation();
  const { api } = useServices();
  const { uid, role } = useAuth();
  const { t } = useLocalization();
  const { requestPushPermission } = usePushRegistration();
  const { data: entry } = useQuery('getWaitlistEntry', role && { providerId, riderId: uid });
  // A notified entry belongs to an earlier away period.
  const isWaiting = entry?.notifiedAt === null;

  const toggleMembership = useAction(async () => {
    if (isWaiting) {
      await api.leaveWaitlist(providerId);
    } else {
      await api.joinWaitlist(providerId);
      requestPushPermission();
    }
  });

  return (
    <>
      <Text aria-live="polite" variant="label" color={isWaiting ? 'success' : 'textMuted'}>
        {isWaiting ? t('profile.away.confirmation') : t('profile.away.invitation')}
      </Text>
      <ActionButton
        action={toggleMembership}
        variant={isWaiting ? 'secondary' : 'soft'}
        icon={isWaiting ? 'notifications-off-outline' : 'notifications-outline'}
        label={isWaiting ? t('profile.away.leave') : t('profile.away.join')}
        onPress={role ? toggleMembership.run : () => navigation.navigate('Welcome')}
      />
    </>
  );
}

/** Shows the provider's current or upcoming away period, or nothing if there is none. */
export function AwayCard({ provider: { id, awayFrom, awayUntil } }) {
  const { t, formatDate } = useLocalization();
  const { canBook } = useSearch();
  const today = getCoastDate(useNow());
  if (!awayUntil || awayUntil < today) return null;

  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon="airplane-outline" tone="warning" size={36} />
        <Stack flex={1}>
          <Text variant="subheading">
            {awayFrom <= today
              ? t('profile.away.until', { date: formatDate(awayUntil) })
              : t('profile.away.period', { fromDate: formatDate(awayFrom), toDate: formatDate(awayUntil) })}
          </Text>
        </Stack>
      </Row>
      {canBook ? <WaitlistControl providerId={id} /> : null}
    </Card>
  );
}
