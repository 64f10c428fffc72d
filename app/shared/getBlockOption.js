/** Returns the menu option that opens BlockUserSheet. Its `value` is that sheet's `operation`. */
export function getBlockOption(t, { isBlocked }) {
  return isBlocked
    ? { value: 'unblock', icon: 'lock-open-outline', label: t('common.blocking.actions.unblock') }
    : { value: 'block', icon: 'ban-outline', label: t('common.blocking.actions.block'), isDanger: true };
}
