import { ConfirmationSheet } from '../../components';

/** A confirmation sheet that runs the `useAction` state `action` and shows its progress and failure. */
export function ActionConfirmationSheet({ action, disabledReason, ...sheetProps }) {
  return (
    <ConfirmationSheet
      isLoading={action.isRunning}
      error={action.errorMessage}
      disabledReason={action.disabledReason ?? disabledReason}
      onConfirm={action.run}
      {...sheetProps}
    />
  );
}
