import { useState } from 'react';

import { useAuth } from '../../../context/AuthContext';
import { useServices } from '../../../context/ServicesContext';
import { getCancellationRefund, listRefundSteps } from '../../../functions/domain/refunds';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';

/** Returns the refund for cancelling `booking` now, and the `useAction` state that cancels it for that refund. */
export function useCancellation({ booking, onCancelled }) {
  const { api } = useServices();
  const { role } = useAuth();
  const now = useNow();
  // The server's amount replaces the computed one; with a wrong device clock, every retry would otherwise be refused.
  const [serverRefundEgp, setServerRefundEgp] = useState(null);
  const serverStep = listRefundSteps(booking).find((step) => step.refundEgp === serverRefundEgp);
  const { refundEgp, refundPercent } = serverStep ?? getCancellationRefund({ booking, role, now });

  const cancellation = useAction(async () => {
    try {
      await api.callFunction('cancelBooking', { bookingId: booking.id, expectedRefundEgp: refundEgp });
    } catch (error) {
      if (error.reason === 'refund_changed') setServerRefundEgp(error.details.refundEgp);
      throw error;
    }
    onCancelled();
  });

  return { refundEgp, refundPercent, cancellation };
}
