import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

/** Opens the calendar of the booking's offer, or the search if its provider takes no more bookings. */
export function BookAgainButton({ booking: { providerId, offerId, riders, isProviderRejected }, variant }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const offlineReason = useOfflineReason();

  if (!providerId || isProviderRejected) {
    const openSearch = () => navigation.popTo('Tabs', { screen: 'Explore' });
    return <Button variant={variant} label={t('bookings.findCoach')} onPress={openSearch} />;
  }
  return (
    <Button
      variant={variant}
      label={t('bookings.actions.bookAgain')}
      disabledReason={offlineReason}
      onPress={() => navigation.navigate('SlotPicker', { providerId, offerId, riders })}
    />
  );
}
