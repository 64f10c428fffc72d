import { Banner } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useSearch } from '../SearchProvider';

/** Offers the next step towards sorting the spots by distance, if there is one. */
export function LocationPrompt() {
  const { device } = useServices();
  const { t } = useLocalization();
  const { status, requestPosition } = useSearch().location;

  const invitation = {
    message: t('search.location.invitation'),
    action: { label: t('search.location.allow'), onPress: requestPosition },
  };
  const contentByStatus = {
    undetermined: invitation,
    denied: invitation,
    locating: { message: t('search.location.locating') },
    blocked: {
      tone: 'neutral',
      message: t('search.location.blocked'),
      action: { label: t('common.openSettings'), onPress: device.openSettings },
    },
    unavailable: {
      tone: 'warning',
      message: t('search.location.unavailable'),
      action: { label: t('common.retry'), icon: 'refresh', onPress: requestPosition },
    },
  };

  const content = contentByStatus[status];
  return content ? <Banner icon="navigate-outline" {...content} /> : null;
}
