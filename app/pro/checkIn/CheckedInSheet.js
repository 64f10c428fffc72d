import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AsyncContent, Button, Sheet, Skeleton, SkeletonGroup, Stack, SuccessMark, Text } from '../../../components';
import { RADII, TONES } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useAction } from '../../../hooks/useAction';
import { useBooking } from '../../bookings/useBooking';
import { useBookingLabels } from '../../bookings/useBookingLabels';
import { ActionButton } from '../../shared/ActionButton';
import { ResultHeading } from './ResultHeading';

function CheckedInBooking({ booking }) {
  const { colors } = useTheme();
  const { t, formatDetails, formatMoney, formatTime } = useLocalization();
  const { riderFirstName, offerTitle, riderCount } = useBookingLabels(booking);
  const { color, background } = booking.cashReceived ? TONES.success : TONES.neutral;

  return (
    <>
      <ResultHeading
        title={t('checkIn.success.title', { name: riderFirstName })}
        message={formatDetails([offerTitle, formatTime(booking.start), riderCount])}
      />
      <Stack accessible aria-live="polite" padding="lg" style={[styles.cash, { backgroundColor: colors[background] }]}>
        <Text variant="label" color={color} align="center">
          {booking.cashReceived ? t('checkIn.success.cashRecorded') : t('checkIn.success.collect')}
        </Text>
        <Text variant="title" align="center">
          {formatMoney(booking.cashDueEgp)}
        </Text>
      </Stack>
    </>
  );
}

export function CheckedInSheet({ bookingId, onClose }) {
  const navigation = useNavigation();
  const { api, device } = useServices();
  const { t } = useLocalization();
  const bookingQuery = useBooking(bookingId);
  const { data: booking } = bookingQuery;
  const cashRecording = useAction(async () => {
    await api.callFunction('recordCashReceived', { bookingId });
    device.haptics.notifySuccess();
  });

  function leaveScanner() {
    onClose();
    navigation.goBack();
  }

  const footer = booking?.cashReceived ? (
    <>
      <Button icon="scan-outline" label={t('checkIn.success.nextRider')} onPress={onClose} />
      <Button variant="text" label={t('common.done')} onPress={leaveScanner} />
    </>
  ) : (
    <>
      {booking ? (
        <ActionButton action={cashRecording} icon="cash-outline" label={t('checkIn.success.cashReceived')} />
      ) : null}
      <Button
        variant="text"
        label={t('checkIn.success.collectLater')}
        disabled={cashRecording.isRunning}
        onPress={onClose}
      />
    </>
  );
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={86} radius={RADII.field} />
    </SkeletonGroup>
  );

  return (
    <Sheet hasExitAnimation={false} footer={footer} isBusy={cashRecording.isRunning} onClose={onClose}>
      <SuccessMark />
      {booking ? null : <ResultHeading title={t('checkIn.success.anonymousTitle')} />}
      <AsyncContent state={bookingQuery} skeleton={skeleton} isCompact>
        {() => <CheckedInBooking booking={booking} />}
      </AsyncContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cash: { borderRadius: RADII.field },
});
