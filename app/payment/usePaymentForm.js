import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { startPaymentSchema } from '../../functions/domain/schemas/payments';
import { useForm } from '../../hooks/useForm';

/** Returns the payment `form` and the state of `latestPayment`. `changeMethod` leaves the waiting state. */
export function usePaymentForm({ bookingId, latestPayment }) {
  const { api, device } = useServices();
  const [dismissedPaymentId, setDismissedPaymentId] = useState(null);
  // A pending payment without a paymentRef has not reached the gateway, so there is nothing to approve yet.
  const isAtGateway = latestPayment?.status === 'pending' && Boolean(latestPayment.paymentRef);
  const isDeclined = latestPayment?.status === 'failed';

  const form = useForm({
    schema: startPaymentSchema,
    initialValues: { bookingId, method: 'card', walletPhone: '' },
    async onSubmit(values) {
      const { checkoutUrl } = await api.callFunction('startPayment', values);
      setDismissedPaymentId(null);
      if (checkoutUrl) await device.openBrowser(checkoutUrl);
    },
  });

  // Closes the gateway's page once the payment has settled or the hold has ended.
  useEffect(() => {
    if (!isAtGateway) return undefined;
    return () => void device.dismissBrowser();
  }, [device, isAtGateway]);

  useEffect(() => {
    if (isDeclined) device.haptics.notifyError();
  }, [device, isDeclined]);

  return {
    form,
    isDeclined,
    isWaiting: isAtGateway && latestPayment.id !== dismissedPaymentId,
    changeMethod: () => setDismissedPaymentId(latestPayment.id),
  };
}
