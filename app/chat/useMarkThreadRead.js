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

/**
 * Marks the booking's thread read while its screen is focused and the app is in the foreground. `lastReceivedAt` is
 * the `sentAt` of the newest received message, if any.
 */
export function useMarkThreadRead(bookingId, lastReceivedAt) {
  const { api } = useServices();
  const { uid } = useAuth();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
  const { data: thread } = useQuery('getChatThread', { userId: uid, bookingId });
  const isUnread = thread && (thread.unreadCount > 0 || lastReceivedAt > (thread.readUntil ?? 0));
  const unreadThreadId = isUnread ? thread.id : null;

  useEffect(() => {
    if (!unreadThreadId || !isFocused || !isInForeground || !isOnline) return;
    // A failed write leaves the thread visibly unread, which needs no error message.
    api.markThreadRead(unreadThreadId, lastReceivedAt).catch(() => {});
  }, [api, isFocused, isInForeground, isOnline, lastReceivedAt, unreadThreadId]);
}
