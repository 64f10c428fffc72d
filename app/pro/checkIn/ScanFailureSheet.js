import { Button, IconTile, Sheet, Stack } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { describeFailure } from './describeFailure';
import { ResultHeading } from './ResultHeading';

export function ScanFailureSheet({ error, onRetry, onClose }) {
  const localization = useLocalization();
  const offlineReason = useOfflineReason();
  const { t } = localization;
  const { icon, tone, title, message, canRetry } = describeFailure(error, localization);

  const footer = (
    <>
      {canRetry ? <Button label={t('common.retry')} disabledReason={offlineReason} onPress={onRetry} /> : null}
      <Button variant={canRetry ? 'text' : 'primary'} label={t('checkIn.scanAgain')} onPress={onClose} />
    </>
  );

  // iOS cannot present the result of a retry while this sheet is still fading out.
  return (
    <Sheet hasExitAnimation={false} footer={footer} onClose={onClose}>
      <Stack align="center">
        <IconTile icon={icon} tone={tone} size={56} />
      </Stack>
      <ResultHeading title={title} message={message} />
    </Sheet>
  );
}
