import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '../../context/NetworkContext';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../hooks/useQuery';

const POLL_INTERVAL_MS = 3000;

/** Calls `confirmPayment` on an interval and on return to the foreground. Returns true if the latest call failed. */
function usePaymentPolling({ bookingId, isEnabled }) {
  const { api } = useServices();
  const [hasPollFailed, setHasPollFailed] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isInFlight = false;

    async function checkPayment() {
      if (isInFlight) return;
      isInFlight = true;
      try {
        await api.callFunction('confirmPayment', { bookingId });
        setHasPollFailed(false);
      } catch {
        setHasPollFailed(true);
      }
      isInFlight = false;
    }

    checkPayment();
    const timer = setInterval(checkPayment, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && checkPayment());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [api, bookingId, isEnabled]);

  return isEnabled && hasPollFailed;
}

/**
 * Returns the booking's `latestPayment`, and polls while any attempt is pending. The outcome arrives through the
 * payment and booking documents, so it also survives a restart of the app.
 */
export function usePaymentAttempts({ id: bookingId, riderId }) {
  const isOnline = useIsOnline();
  const { data: payments = [] } = useQuery('listPayments', { bookingId, riderId });
  const hasPendingPayment = payments.some(({ status }) => status === 'pending');
  const hasPollFailed = usePaymentPolling({ bookingId, isEnabled: hasPendingPayment && isOnline });
  const [latestPayment] = [...payments].sort((first, second) => second.attemptNumber - first.attemptNumber);
  return { latestPayment, hasPollFailed };
}
