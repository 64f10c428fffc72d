import { useEffect, useEffectEvent } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useIsOnline } from '../../context/NetworkContext';
import { useServices } from '../../context/ServicesContext';
import { useOpenNotice } from './useOpenNotice';
import { usePushRegistration } from './usePushRegistration';

/**
 * Keeps the device's push token registered and opens the screen of a tapped notification. The tap that launched the app
 * is delivered on mount, so this must be rendered after the navigator, whose effects then have run.
 */
export function PushSync() {
  const { device } = useServices();
  const { uid } = useAuth();
  const isOnline = useIsOnline();
  const { registerPush } = usePushRegistration();
  const openNotice = useOpenNotice();
  const handleTap = useEffectEvent(({ noticeId, ...subject }) => openNotice({ ...subject, id: noticeId }));

  useEffect(() => {
    if (isOnline) registerPush();
  }, [isOnline, registerPush, uid]);

  useEffect(() => device.push.subscribeToTaps((data) => handleTap(data)), [device]);

  return null;
}
