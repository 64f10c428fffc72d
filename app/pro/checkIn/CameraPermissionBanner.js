import { Banner } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';

/** A 'denied' permission can be requested again; a 'blocked' one changes only in the system settings. */
export function CameraPermissionBanner({ permission: { status, requestPermission } }) {
  const { device } = useServices();
  const { t } = useLocalization();
  const action =
    status === 'blocked'
      ? { label: t('common.openSettings'), onPress: device.openSettings }
      : { label: t('checkIn.camera.allow'), onPress: requestPermission };

  return <Banner icon="camera-outline" message={t(`checkIn.camera.${status}`)} action={action} />;
}
