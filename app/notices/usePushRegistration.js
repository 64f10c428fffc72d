import { useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';

function createPushRegistration({ api, device }) {
  async function sendToken(functionName, { shouldPrompt }) {
    try {
      const registration = await device.push.register({ shouldPrompt });
      if (registration) await api.callFunction(functionName, registration);
    } catch {
      // A push only repeats a notice or a message, so this failure must not fail the caller's operation.
    }
  }

  return {
    registerPush: () => sendToken('registerPushToken', { shouldPrompt: false }),
    requestPushPermission: () => sendToken('registerPushToken', { shouldPrompt: true }),
    unregisterPush: () => sendToken('unregisterPushToken', { shouldPrompt: false }),
  };
}

/** Returns functions that link this device's push token to the signed-in user, or unlink it. They never reject. */
export function usePushRegistration() {
  const services = useServices();
  return useMemo(() => createPushRegistration(services), [services]);
}
