import { useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { getTickRefusalReason } from '../../../functions/domain/verification';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';

/**
 * The tick of `provider`. While it depends on documents that are still in review, it `isDeferred`: the verifier can
 * only request it, and `grantIfRequested` grants it after the last approval.
 */
export function useTick(provider) {
  const { api } = useServices();
  const now = useNow();
  const [isRequested, setIsRequested] = useState(false);
  const grant = useAction(() => api.callFunction('setTick', { providerId: provider.id, ticked: true }));
  const refusalReason = provider.ticked ? null : getTickRefusalReason({ provider, now });
  const isDeferred = Boolean(refusalReason && provider.reviewRequestedAt);

  async function grantIfRequested() {
    if (isRequested) await grant.run();
    setIsRequested(false);
  }

  return {
    refusalReason: isDeferred ? null : refusalReason,
    isDeferred,
    isRequested: isDeferred && isRequested,
    setIsRequested,
    grant,
    grantIfRequested,
  };
}
