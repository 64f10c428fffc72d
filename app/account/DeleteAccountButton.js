import { useState } from 'react';

import { Banner, Button } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { ActionConfirmationSheet } from '../shared/ActionConfirmationSheet';

/** Does not navigate on success: DeletionGate replaces the navigator once the user document records the request. */
export function DeleteAccountButton({ cancellationSummary, disabledReason }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(() => api.callFunction('requestDeletion'));

  return (
    <>
      <Button
        variant="danger"
        label={t('account.deletion.submit')}
        disabledReason={deletion.disabledReason ?? disabledReason}
        onPress={() => setIsConfirming(true)}
      />
      <ActionConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        action={deletion}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirm')}
        cancelLabel={t('account.deletion.keep')}
        onClose={() => setIsConfirming(false)}
      >
        {cancellationSummary ? <Banner tone="warning" message={cancellationSummary} /> : null}
      </ActionConfirmationSheet>
    </>
  );
}
