import { useLocalization } from '../context/LocalizationContext';
import { EmptyState } from './EmptyState';

/** `error` is a failure from `services`. */
export function ErrorState({ error, isOffline, onRetry, isRetrying, isCompact }) {
  const { t, formatError } = useLocalization();
  const content = isOffline
    ? {
        icon: 'cloud-offline-outline',
        tone: 'warning',
        title: t('components.offline.title'),
        message: t('components.offline.message'),
      }
    : { icon: 'alert-circle-outline', tone: 'danger', title: t('components.error.title'), message: formatError(error) };

  return (
    <EmptyState
      {...content}
      spotCode="abu-soma-bay"
      isCompact={isCompact}
      action={{ label: t('common.retry'), icon: 'refresh', isLoading: isRetrying, onPress: onRetry }}
    />
  );
}
