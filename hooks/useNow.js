import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../context/ServicesContext';

/** Returns the current instant, updated every `intervalMs` and on return from the background, where timers stop. */
export function useNow(intervalMs = 30_000) {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const updateNow = () => setNow(clock.getNow());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
