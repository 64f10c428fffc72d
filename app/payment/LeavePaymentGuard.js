import { useNavigation } from '@react-navigation/native';

import { Button, Sheet, Text } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { ActionButton } from '../shared/ActionButton';
import { useLeaveGuard } from '../shared/useLeaveGuard';

/** Asks a rider who leaves the screen whether to keep or release the hold of `booking`. */
export function LeavePaymentGuard({ booking }) {
  const navigation = useNavigation();
  const { api } = useServices();
  const { t, formatTime } = useLocalization();
  const { isLeaveRequested, leaveScreen, stayOnScreen } = useLeaveGuard({ isEnabled: true });

  const release = useAction(async () => {
    const { bookingStatus } = await api.callFunction('releaseHold', { bookingId: booking.id });
    // A payment that had already succeeded confirms the booking instead, and the screen goes on to the ticket.
    if (bookingStatus === 'expired' && navigation.isFocused()) leaveScreen();
  });

  return (
    <Sheet
      isVisible={isLeaveRequested}
      title={t('payment.leave.title')}
      onClose={stayOnScreen}
      footer={
        <>
          <Button label={t('payment.leave.stay')} disabled={release.isRunning} onPress={stayOnScreen} />
          <Button
            variant="secondary"
            label={t('payment.leave.keep')}
            disabled={release.isRunning}
            onPress={leaveScreen}
          />
          <ActionButton action={release} variant="dangerText" label={t('payment.leave.release')} />
        </>
      }
    >
      <Text color="textMuted">{t('payment.leave.message', { time: formatTime(booking.holdExpiresAt) })}</Text>
    </Sheet>
  );
}
