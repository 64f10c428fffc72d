import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAuth } from '../../context/AuthContext';
import { useIsOnline } from '../../context/NetworkContext';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../hooks/useQuery';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Resets the unread count of the booking's thread while its screen is focused and the app is in the foreground. */
export function useMarkThreadRead(bookingId) {
  const { api } = useServices();
  const { uid } = useAuth();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
  const { data: thread } = useQuery('getChatThread', { userId: uid, bookingId });
  const unreadThreadId = thread?.unreadCount ? thread.id : null;

  useEffect(() => {
    // A failed write leaves the thread visibly unread, which needs no error message.
    if (unreadThreadId && isFocused && isInForeground && isOnline) api.markThreadRead(unreadThreadId).catch(() => {});
  }, [api, isFocused, isInForeground, isOnline, unreadThreadId]);
}
