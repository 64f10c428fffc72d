import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { Banner, Divider, ListRow, Sheet } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { MAX_UPLOAD_MEGABYTES } from '../../functions/domain/limits';
import { useAction } from '../../hooks/useAction';

const PHOTO_SOURCES = [
  { pickerName: 'takePhoto', icon: 'camera-outline' },
  { pickerName: 'pickPhoto', icon: 'images-outline' },
];
const DOCUMENT_SOURCES = [...PHOTO_SOURCES, { pickerName: 'pickDocument', icon: 'document-attach-outline' }];

/**
 * Lets the user pick a file, and calls `onClose` and then `onPick(file)`. It stays open until then, because iOS
 * dismisses a picker together with the modal that presented it, and so that a refused file can be replaced at once.
 */
export function MediaSourceSheet({ title, isDocument, onPick, onClose }) {
  const { device } = useServices();
  const { t } = useLocalization();
  const [pickerStatus, setPickerStatus] = useState(null);

  const picking = useAction(async (pickerName) => {
    setPickerStatus(null);
    const { status, file } = await device.pickers[pickerName]();
    setPickerStatus(status);
    if (status !== 'picked') return;
    onClose();
    onPick(file);
  });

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
      <View>
        {(isDocument ? DOCUMENT_SOURCES : PHOTO_SOURCES).map(({ pickerName, icon }, index) => (
          <Fragment key={pickerName}>
            {index > 0 ? <Divider /> : null}
            <ListRow
              icon={icon}
              title={t(`verification.upload.sources.${pickerName}`)}
              disabled={picking.isRunning}
              hasChevron={false}
              onPress={() => picking.run(pickerName)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
