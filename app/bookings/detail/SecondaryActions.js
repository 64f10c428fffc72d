import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, ButtonRow, DisabledReason, Stack } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { ReportSheet } from '../../reports/ReportSheet';
import { CancelSheet } from './CancelSheet';

/** The buttons for those of `actions`, as named by `getBookingActions`, that do not belong in the footer. */
export function SecondaryActions({ booking, actions }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const offlineReason = useOfflineReason();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const openScreen = (routeName) => navigation.navigate(routeName, { bookingId: booking.id });
  const buttonProps = { isCompact: true, disabled: Boolean(offlineReason) };
  // A booking without a chat was never paid, so none of the other actions applies either.
  if (!actions.includes('openChat')) return null;

  return (
    <Stack gap="xs">
      <ButtonRow>
        <Button
          {...buttonProps}
          variant="soft"
          icon="chatbubble-outline"
          label={t('bookings.actions.message')}
          onPress={() => openScreen('Chat')}
        />
        {actions.includes('requestReschedule') ? (
          <Button
            {...buttonProps}
            variant="soft"
            icon="calendar-outline"
            label={t('bookings.actions.requestMove')}
            onPress={() => openScreen('Reschedule')}
          />
        ) : null}
      </ButtonRow>
      {actions.includes('cancelAsRider') || actions.includes('cancelAsProvider') ? (
        <Button
          {...buttonProps}
          variant="dangerText"
          label={t('bookings.actions.cancel')}
          onPress={() => setOpenSheetName('cancel')}
        />
      ) : null}
      {actions.includes('reportProblem') ? (
        <Button
          {...buttonProps}
          variant="text"
          label={t('bookings.actions.reportProblem')}
          onPress={() => setOpenSheetName('report')}
        />
      ) : null}
      <DisabledReason reason={offlineReason} />
      {openSheetName === 'cancel' ? <CancelSheet booking={booking} onClose={closeSheet} /> : null}
      {openSheetName === 'report' ? (
        <ReportSheet targetType="booking" targetId={booking.id} onClose={closeSheet} />
      ) : null}
    </Stack>
  );
}
