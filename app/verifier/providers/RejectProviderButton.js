import { useState } from 'react';

import { Button } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { RejectionSheet } from './RejectionSheet';

export function RejectProviderButton({ provider }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const [isRejecting, setIsRejecting] = useState(false);

  return (
    <>
      <Button variant="dangerOutline" label={t('verifier.rejectProvider')} onPress={() => setIsRejecting(true)} />
      <RejectionSheet
        isVisible={isRejecting}
        title={t('verifier.rejection.providerTitle')}
        message={t('verifier.rejection.providerMessage', { name: provider.displayName })}
        confirmLabel={t('verifier.rejection.providerConfirm')}
        onReject={(reason) => api.callFunction('rejectProvider', { providerId: provider.id, reason })}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}
