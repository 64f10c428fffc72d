import { DiscardChangesSheet } from './DiscardChangesSheet';
import { useLeaveGuard } from './useLeaveGuard';

/** Asks before the user leaves a screen whose `form` has changes. The form's own `onSubmit` may navigate freely. */
export function UnsavedChangesGuard({ form }) {
  const { isLeaveRequested, leaveScreen, stayOnScreen } = useLeaveGuard({
    isEnabled: form.isDirty && !form.submission.isRunning,
  });

  return <DiscardChangesSheet isVisible={isLeaveRequested} onConfirm={leaveScreen} onClose={stayOnScreen} />;
}
