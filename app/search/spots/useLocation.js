import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../context/ServicesContext';

/**
 * Returns `{ status, position, requestPosition }`. Only `requestPosition` prompts for the permission. It is read again
 * on return to the foreground, because the user may have changed it in the system settings.
 */
export function useLocation({ isEnabled }) {
  const { device } = useServices();
  const [location, setLocation] = useState({ status: 'checking' });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const readPosition = () => device.location.getPosition({ shouldPrompt: false }).then(setLocation);
    readPosition();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && readPosition());
    return () => subscription.remove();
  }, [device, isEnabled]);

  async function requestPosition() {
    setLocation({ status: 'locating' });
    setLocation(await device.location.getPosition({ shouldPrompt: true }));
  }

  return { ...location, requestPosition };
}
