import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmationSheet } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';

/** Asks before the user leaves a screen whose `form` has changes. The form's own `onSubmit` may navigate freely. */
export function UnsavedChangesGuard({ form }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.isDirty && !form.submission.isRunning, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isVisible={Boolean(blockedAction)}
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
