import { ConfirmationSheet } from '../../components';

/** A confirmation sheet that runs the `useAction` state `action` and shows its progress and failure. */
export function ActionConfirmationSheet({ action, disabledReason, onClose, ...sheetProps }) {
  function closeSheet() {
    action.clearError();
    onClose();
  }

  return (
    <ConfirmationSheet
      isLoading={action.isRunning}
      error={action.errorMessage}
      disabledReason={action.disabledReason ?? disabledReason}
      onConfirm={action.run}
      onClose={closeSheet}
      {...sheetProps}
    />
  );
}
