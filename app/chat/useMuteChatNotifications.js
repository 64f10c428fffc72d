import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Hides the notifications of the booking's messages while its chat is focused. */
export function useMuteChatNotifications(bookingId) {
  const { push } = useServices().device;

  useFocusEffect(
    useCallback(
      () => push.muteNotifications((data) => data.kind === 'message' && data.bookingId === bookingId),
      [bookingId, push],
    ),
  );
}
