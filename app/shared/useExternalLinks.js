import { useState } from 'react';

import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';

/** Opens the addresses of `config`. `errorMessage` names the address if the phone has no browser or mail app for it. */
export function useExternalLinks() {
  const { config, device } = useServices();
  const { t, isolateLtr } = useLocalization();
  const [failedAddress, setFailedAddress] = useState(null);

  function openAddress(address, openInApp) {
    setFailedAddress(null);
    openInApp(address).catch(() => setFailedAddress(address));
  }

  return {
    openTerms: () => openAddress(config.termsUrl, device.openBrowser),
    openPrivacyNotice: () => openAddress(config.privacyUrl, device.openBrowser),
    contactSupport: () => openAddress(config.supportEmail, (email) => device.openUrl(`mailto:${email}`)),
    errorMessage: failedAddress && t('account.linkFailed', { address: isolateLtr(failedAddress) }),
  };
}
