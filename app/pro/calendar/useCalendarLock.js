import { useNavigation } from '@react-navigation/native';

import { useLocalization } from '../../../context/LocalizationContext';

const LOCKS = {
  none: { icon: 'lock-closed-outline', tone: 'info', routeName: 'Verification' },
  pending: { icon: 'hourglass-outline', tone: 'warning', routeName: 'Verification' },
  rejected: { icon: 'lock-closed-outline', tone: 'danger', routeName: 'Verification' },
  noOffer: { icon: 'pricetags-outline', tone: 'info', routeName: 'OfferEditor' },
  noActiveOffer: { icon: 'pricetags-outline', tone: 'warning', routeName: 'Offers' },
};

function getLockName({ provider, offers }) {
  if (provider.verificationStatus !== 'verified') return provider.verificationStatus;
  if (offers.length === 0) return 'noOffer';
  return offers.some(({ active }) => active) ? null : 'noActiveOffer';
}

/** Returns why the provider cannot add slots and the next step, as Banner or EmptyState props, or null if they can. */
export function useCalendarLock({ provider, offers }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const lockName = getLockName({ provider, offers });
  if (!lockName) return null;

  const { icon, tone, routeName } = LOCKS[lockName];
  return {
    icon,
    tone,
    title: t(`calendar.locks.${lockName}.title`),
    message: t(`calendar.locks.${lockName}.message`),
    action: { label: t(`calendar.locks.${lockName}.action`), onPress: () => navigation.navigate(routeName) },
  };
}
