import { useState } from 'react';

import { Sheet } from '../../components';
import { DiscardChangesSheet } from './DiscardChangesSheet';

/** A Sheet that stays open while its `form` is submitting, and asks before it discards the form's changes. */
export function FormSheet({ form, onClose, children, ...sheetProps }) {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  function requestClose() {
    if (form.isDirty) setIsDiscardOpen(true);
    else onClose();
  }

  return (
    <Sheet isBusy={form.submission.isRunning} onClose={requestClose} {...sheetProps}>
      {children}
      <DiscardChangesSheet isVisible={isDiscardOpen} onConfirm={onClose} onClose={() => setIsDiscardOpen(false)} />
    </Sheet>
  );
}
