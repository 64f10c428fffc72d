import { useLocalization } from '../context/LocalizationContext';
import { useIsOnline } from '../context/NetworkContext';

/** Returns the text that explains a disabled action while offline, or null while online. */
export function useOfflineReason() {
  const { t } = useLocalization();
  return useIsOnline() ? null : t('common.needsConnection');
}
