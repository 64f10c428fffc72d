import { useLocalization } from '../context/LocalizationContext';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Stays open while `isLoading`, so that the result of the action is always seen. `error` is translated text. */
export function ConfirmationSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive,
  isLoading,
  error,
  disabledReason,
  children,
}) {
  const { t } = useLocalization();

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      isBusy={isLoading}
      onClose={onClose}
      footer={
        <>
          {error ? <Banner tone="danger" message={error} /> : null}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            disabledReason={disabledReason}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            disabled={isLoading}
            onPress={onClose}
          />
        </>
      }
    >
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
