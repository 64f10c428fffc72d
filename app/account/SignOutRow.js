import { useState } from 'react';

import { ListRow } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { usePushRegistration } from '../notices/usePushRegistration';
import { ActionConfirmationSheet } from '../shared/ActionConfirmationSheet';

/** Needs a connection: a push token that stayed registered would show this user's notices to the phone's next user. */
export function SignOutRow() {
  const { api } = useServices();
  const { t } = useLocalization();
  const { unregisterPush } = usePushRegistration();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAction(async () => {
    await unregisterPush();
    await api.signOut();
  });

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut.action')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ActionConfirmationSheet
        isVisible={isConfirming}
        action={signOut}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.confirm')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
