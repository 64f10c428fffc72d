import { createContext, use, useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

const NetworkContext = createContext(true);

export function NetworkProvider({ children }) {
  const { api, device } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  const [isReachable, setIsReachable] = useState(true);

  useEffect(() => api.subscribeToReachability(setIsReachable), [api]);

  useEffect(() => {
    let wasConnected = true;
    return device.network.subscribe((isNowConnected) => {
      if (isNowConnected && !wasConnected) api.reconnect();
      wasConnected = isNowConnected;
      setIsConnected(isNowConnected);
    });
  }, [api, device]);

  return <NetworkContext value={isConnected && isReachable}>{children}</NetworkContext>;
}

/** Returns false if the device has no network or the backend does not answer. */
export function useIsOnline() {
  return use(NetworkContext);
}
