import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAuth } from '../../context/AuthContext';

/**
 * Replaces the screen with the role choice when the user is signed in but not registered. It waits for focus, because
 * the sign-up form above it passes through that state.
 */
export function useRoleChoiceRedirect() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { uid, role } = useAuth();

  useEffect(() => {
    if (isFocused && uid && !role) navigation.replace('RoleChoice');
  }, [isFocused, navigation, role, uid]);
}
