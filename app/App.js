import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { ErrorBoundary } from '../components';
import { FONT_ASSETS } from '../constants/fonts';
import { DeletionGate } from './account/DeletionGate';
import { LocaleSync } from './account/LocaleSync';
import { AppProviders } from './AppProviders';
import { BookingCacheSync } from './bookings/BookingCacheSync';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services, navigationRef }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || Boolean(fontError);

  useEffect(() => {
    if (isReady) services.device.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <ErrorBoundary>
        <DeletionGate>
          <RootNavigator navigationRef={navigationRef} />
          <BookingCacheSync />
          <LocaleSync />
        </DeletionGate>
      </ErrorBoundary>
    </AppProviders>
  );
}
