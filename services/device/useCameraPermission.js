import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getPermissionStatus } from './getPermissionStatus';

export function useCameraPermission() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return { status: permission ? getPermissionStatus(permission) : 'loading', requestPermission };
}
