import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/**
 * While `isEnabled`, defers an action that would remove the screen until `leaveScreen` or `stayOnScreen` is called. A
 * covered screen cannot present its question, so it does not block the screens above it.
 */
export function useLeaveGuard({ isEnabled }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState(null);
  const stayOnScreen = () => setBlockedAction(null);

  usePreventRemove(isEnabled && isFocused, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return { isLeaveRequested: Boolean(blockedAction), leaveScreen, stayOnScreen };
}
