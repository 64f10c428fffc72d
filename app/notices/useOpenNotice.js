import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useIsOnline } from '../../context/NetworkContext';
import { useServices } from '../../context/ServicesContext';
import { getNoticeRoute } from './getNoticeRoute';

/** Returns a function that opens a notice's screen and marks the notice read. */
export function useOpenNotice() {
  const navigation = useNavigation();
  const { api } = useServices();
  const { role } = useAuth();
  const isOnline = useIsOnline();

  return useCallback(
    (notice) => {
      const { name, params } = getNoticeRoute(notice, role);
      navigation.navigate(name, params, { pop: true });
      // A failed write leaves the notice visibly unread, which needs no error message.
      if (notice.id && !notice.read && isOnline) api.markNoticeRead(notice.id).catch(() => {});
    },
    [api, isOnline, navigation, role],
  );
}
