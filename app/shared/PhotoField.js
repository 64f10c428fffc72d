import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Cover, IconTile, Stack, Text, Touchable } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { useMediaUpload } from '../../hooks/useMediaUpload';
import { MediaSourceSheet } from './MediaSourceSheet';
import { RemoveImageSheet } from './RemoveImageSheet';
import { UploadStatus } from './UploadStatus';

const THUMBNAIL_SIZE = 64;

function PhotoSheet({ kind, title, hasPhoto, onPick, onClose }) {
  const { t } = useLocalization();
  const [isRemoving, setIsRemoving] = useState(false);
  const removeOption = hasPhoto ? { label: t('profileEditor.removeImage'), onPress: () => setIsRemoving(true) } : null;

  return (
    <MediaSourceSheet title={title} removeOption={removeOption} onPick={onPick} onClose={onClose}>
      {isRemoving ? <RemoveImageSheet kind={kind} onDone={onClose} onClose={() => setIsRemoving(false)} /> : null}
    </MediaSourceSheet>
  );
}

/**
 * Uploads the user's 'photo' or 'cover' as soon as it is picked. The server stores its URL, so `photoUrl` comes from a
 * live document. Without one, a photo shows the initials of `name` and a cover the scene of `spotCode`.
 */
export function PhotoField({ kind = 'photo', photoUrl, name, spotCode }) {
  const { t } = useLocalization();
  const upload = useMediaUpload(kind);
  const [isPicking, setIsPicking] = useState(false);
  const isDisabled = upload.isRunning || Boolean(upload.disabledReason);
  const label = photoUrl ? t(`profileEditor.changeImage.${kind}`) : t(`profileEditor.addImage.${kind}`);
  const hint = upload.disabledReason ?? t(`profileEditor.imageHints.${kind}`);

  return (
    <Stack gap="md">
      <Touchable
        aria-label={label}
        accessibilityHint={hint}
        disabled={isDisabled}
        onPress={() => setIsPicking(true)}
        style={styles.row}
      >
        {kind === 'cover' ? (
          <Cover photoUrl={photoUrl} spotCode={spotCode} style={styles.cover} />
        ) : (
          <Avatar name={name} photoUrl={photoUrl} size={THUMBNAIL_SIZE} />
        )}
        <Stack flex={1}>
          <Text variant="subheading">{label}</Text>
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        </Stack>
        <IconTile icon="camera-outline" tone={isDisabled ? 'neutral' : 'info'} size={36} />
      </Touchable>
      <UploadStatus upload={upload} />
      {isPicking ? (
        <PhotoSheet
          kind={kind}
          title={label}
          hasPhoto={Boolean(photoUrl)}
          onPick={upload.run}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The row states why it is disabled, so it does not fade.
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, opacity: 1 },
  cover: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.field },
});
