import { useRef, useState } from 'react';

import { useLocalization } from '../context/LocalizationContext';
import { useOfflineReason } from './useOfflineReason';

/**
 * Tracks an asynchronous action that needs the backend. `run` ignores a call while one is in flight and never rejects:
 * a failure becomes `error` and its translation `errorMessage`. Offline, `disabledReason` is set.
 */
export function useAction(performAction) {
  const { formatError } = useLocalization();
  const disabledReason = useOfflineReason();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  // State alone would let through two taps that arrive before the next render.
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await performAction(...args);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    run,
    isRunning,
    error,
    errorMessage: error && formatError(error),
    clearError: () => setError(null),
    disabledReason,
  };
}
