import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { DiscardChangesSheet } from './DiscardChangesSheet';

/** Asks before the user leaves a screen whose `form` has changes. The form's own `onSubmit` may navigate freely. */
export function UnsavedChangesGuard({ form }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.isDirty && !form.submission.isRunning, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <DiscardChangesSheet
      isVisible={Boolean(blockedAction)}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
