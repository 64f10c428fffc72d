import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionView } from '../components';
import { AuthProvider } from '../context/AuthContext';
import { LocalizationProvider } from '../context/LocalizationContext';
import { NetworkProvider } from '../context/NetworkContext';
import { ServicesContext, useServices } from '../context/ServicesContext';
import { StoresProvider, usePreferences } from '../context/StoresContext';
import { ThemeProvider } from '../context/ThemeContext';
import { DEFAULT_LOCALE, LANGUAGES } from '../functions/domain/catalog';

function PreferenceProviders({ children }) {
  const { device } = useServices();
  const { locale, appearance } = usePreferences();
  const systemColorScheme = useColorScheme();
  const deviceLocale = device.getDeviceLanguages().find((language) => LANGUAGES.includes(language));

  return (
    <LocalizationProvider locale={locale ?? deviceLocale ?? DEFAULT_LOCALE}>
      <ThemeProvider colorScheme={appearance === 'system' ? systemColorScheme : appearance}>
        <DirectionView>{children}</DirectionView>
      </ThemeProvider>
    </LocalizationProvider>
  );
}

export function AppProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoresProvider>
          <NetworkProvider>
            <AuthProvider>
              <PreferenceProviders>{children}</PreferenceProviders>
            </AuthProvider>
          </NetworkProvider>
        </StoresProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
