import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { getFirstName } from '../../functions/domain/normalization';
import { useQuery } from '../../hooks/useQuery';

/**
 * Returns the other participant of `booking`. `id` is null once their account is deleted, `provider` is set only if
 * they have a public profile, and `firstName` only if they are known to be a person rather than a school or station.
 */
export function useCounterpart(booking) {
  const { role, user } = useAuth();
  const { t } = useLocalization();
  const isProvider = role === 'rider';
  const id = isProvider ? booking.providerId : booking.riderId;
  const name = (isProvider ? booking.providerName : booking.riderName) ?? t('common.deletedUser');
  const { data: provider } = useQuery('getProvider', isProvider && id && { providerId: id });
  const isPerson = !isProvider || provider?.type === 'instructor';

  return {
    id,
    name,
    firstName: isPerson ? getFirstName(name) : null,
    provider,
    isBlocked: Boolean(user?.blockedUserIds.includes(id)),
  };
}
