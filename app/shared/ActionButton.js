import { Banner, Button } from '../../components';

/** A button for the `useAction` state `action`: shows its progress, its failure, and why it is disabled offline. */
export function ActionButton({ action, disabledReason, ...buttonProps }) {
  return (
    <>
      {action.errorMessage ? <Banner tone="danger" message={action.errorMessage} /> : null}
      <Button
        isLoading={action.isRunning}
        disabledReason={action.disabledReason ?? disabledReason}
        onPress={action.run}
        {...buttonProps}
      />
    </>
  );
}
