import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';

/**
 * The `useAction` state of `run(terms)`, which holds a slot and opens its payment. A retry with the same terms reuses
 * the requestId, so a lost response cannot create a second hold.
 */
export function useHoldRequest() {
  const navigation = useNavigation();
  const { api, clock, device } = useServices();
  const requestRef = useRef(null);

  return useAction(async (terms) => {
    const termsKey = JSON.stringify(terms);
    const isRetry = requestRef.current?.termsKey === termsKey;
    if (!isRetry) requestRef.current = { termsKey, requestId: device.createId() };
    // A retry cannot tell which of its attempts made the hold.
    const heldAtMs = isRetry ? undefined : clock.getNow().getTime();

    const { bookingId } = await api.callFunction('createHold', { ...terms, requestId: requestRef.current.requestId });
    requestRef.current = null;
    navigation.navigate('Payment', { bookingId, heldAtMs });
  });
}
