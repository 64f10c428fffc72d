import { useEffect, useEffectEvent } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';

/** Copies the app's locale to the user document, from which the server takes the language of a push. */
export function LocaleSync() {
  const { api } = useServices();
  const { user } = useAuth();
  const { locale } = useLocalization();

  const saveLocale = useEffectEvent(() => {
    // Firestore sends a write that timed out once it reconnects, and the next launch repeats one that failed.
    if (user && user.locale !== locale) api.updateUser({ locale }).catch(() => {});
  });
  // Not run when `user.locale` changes, or two devices in different languages would overwrite each other forever.
  useEffect(() => saveLocale(), [locale, user?.id]);

  return null;
}
