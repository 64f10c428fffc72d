import { Banner, ProgressBar, Stack, Text } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';

/** Shows the progress or the failure of the `useMediaUpload` state `upload`. */
export function UploadStatus({ upload: { isRunning, progress, errorMessage, retry } }) {
  const { t } = useLocalization();

  if (isRunning) {
    const label = t('verification.upload.progress', { percent: Math.round(progress * 100) });
    return (
      <Stack gap="xs">
        <Text aria-hidden variant="caption" color="textMuted">
          {label}
        </Text>
        <ProgressBar progress={progress} label={label} />
      </Stack>
    );
  }
  if (!errorMessage) return null;

  return (
    <Banner
      tone="danger"
      title={t('verification.upload.failed')}
      message={errorMessage}
      action={retry && { label: t('common.retry'), icon: 'refresh', onPress: retry }}
    />
  );
}
