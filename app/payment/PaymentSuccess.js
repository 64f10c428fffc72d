import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { usePushRegistration } from '../notices/usePushRegistration';
import { AppScreen } from '../shared/AppScreen';
import { SuccessMessage } from '../shared/SuccessMessage';

const DISPLAY_DURATION_MS = 1500;

export function PaymentSuccess({ booking }) {
  const navigation = useNavigation();
  const { device } = useServices();
  const { t, formatMoney } = useLocalization();
  const { requestPushPermission } = usePushRegistration();

  const openTicket = useEffectEvent(() => {
    requestPushPermission();
    // Going back from the ticket leads to the rider's bookings, not into the checkout again.
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', params: { screen: 'Bookings' } },
        { name: 'BookingDetail', params: { bookingId: booking.id } },
      ],
    });
  });

  useEffect(() => {
    device.haptics.notifySuccess();
    const timer = setTimeout(() => openTicket(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [device]);

  return (
    <AppScreen>
      <SuccessMessage
        title={t('payment.success.title')}
        message={t('payment.success.message', { amount: formatMoney(booking.depositEgp) })}
      />
    </AppScreen>
  );
}
