/** Returns the `status` of an Expo permission response, or 'blocked' if only the system settings can grant it. */
export function getPermissionStatus({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
