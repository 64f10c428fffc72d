import { useState } from 'react';

import { Banner, Button } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

const BUTTONS_BY_PROVIDER_ID = {
  'apple.com': { variant: 'apple', icon: 'logo-apple', labelKey: 'auth.welcome.continueWithApple' },
  'google.com': { variant: 'secondary', icon: 'logo-google', labelKey: 'auth.welcome.continueWithGoogle' },
};

export function SocialSignInButtons() {
  const { api } = useServices();
  const { t } = useLocalization();
  const [selectedProviderId, setSelectedProviderId] = useState(null);
  const signIn = useAction((providerId) => {
    setSelectedProviderId(providerId);
    return api.signInWithProvider(providerId);
  });

  return (
    <>
      {signIn.errorMessage ? <Banner tone="danger" message={signIn.errorMessage} /> : null}
      {api.socialProviderIds.map((providerId, index) => {
        const { labelKey, ...buttonProps } = BUTTONS_BY_PROVIDER_ID[providerId];
        return (
          <Button
            key={providerId}
            label={t(labelKey)}
            isLoading={signIn.isRunning && providerId === selectedProviderId}
            disabled={Boolean(signIn.disabledReason)}
            disabledReason={index === 0 ? signIn.disabledReason : null}
            onPress={() => signIn.run(providerId)}
            {...buttonProps}
          />
        );
      })}
    </>
  );
}
