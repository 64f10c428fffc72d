import { useEffect, useEffectEvent, useState } from 'react';

import { Banner, DividedList, ListRow, Sheet } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { MAX_UPLOAD_MEGABYTES } from '../../functions/domain/limits';
import { useAction } from '../../hooks/useAction';

const PHOTO_SOURCES = [
  { pickerName: 'takePhoto', icon: 'camera-outline' },
  { pickerName: 'pickPhoto', icon: 'images-outline' },
];
const DOCUMENT_SOURCES = [...PHOTO_SOURCES, { pickerName: 'pickDocument', icon: 'document-attach-outline' }];

// expo-image-picker resolves before its dismissal ends, and until then iOS cannot dismiss the sheet below it.
const PICKER_DISMISSAL_MS = 700;

/**
 * Lets the user pick a file, and calls `onPick(file)` and then `onClose`. It stays open until then, because iOS
 * dismisses a picker together with the modal that presented it, and so that a refused file can be replaced at once.
 * `removeOption` is `{ label, onPress }`, and `children` is a nested sheet.
 */
export function MediaSourceSheet({ title, isDocument, removeOption, onPick, onClose, children }) {
  const { device } = useServices();
  const { t } = useLocalization();
  const [pickerStatus, setPickerStatus] = useState(null);

  const picking = useAction(async (pickerName) => {
    setPickerStatus(null);
    const { status, file } = await device.pickers[pickerName]();
    setPickerStatus(status);
    if (status === 'picked') onPick(file);
  });
  const isBusy = picking.isRunning || pickerStatus === 'picked';
  const closeSheet = useEffectEvent(() => onClose());

  useEffect(() => {
    if (pickerStatus !== 'picked') return undefined;
    const timer = setTimeout(() => closeSheet(), PICKER_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [pickerStatus]);

  return (
    <Sheet
      title={title}
      subtitle={isDocument ? t('verification.upload.formats', { limit: MAX_UPLOAD_MEGABYTES }) : undefined}
      onClose={onClose}
    >
      {pickerStatus === 'denied' ? <Banner tone="warning" message={t('verification.upload.cameraDenied')} /> : null}
      {pickerStatus === 'blocked' ? (
        <Banner
          tone="warning"
          message={t('verification.upload.cameraBlocked')}
          action={{ label: t('common.openSettings'), onPress: device.openSettings }}
        />
      ) : null}
      {picking.errorMessage ? <Banner tone="danger" message={picking.errorMessage} /> : null}
      <DividedList>
        {(isDocument ? DOCUMENT_SOURCES : PHOTO_SOURCES).map(({ pickerName, icon }) => (
          <ListRow
            key={pickerName}
            icon={icon}
            title={t(`verification.upload.sources.${pickerName}`)}
            disabled={isBusy}
            hasChevron={false}
            onPress={() => picking.run(pickerName)}
          />
        ))}
        {removeOption ? (
          <ListRow
            icon="trash-outline"
            title={removeOption.label}
            isDanger
            disabled={isBusy}
            onPress={removeOption.onPress}
          />
        ) : null}
      </DividedList>
      {children}
    </Sheet>
  );
}
