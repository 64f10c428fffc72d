import { renderHook } from '@testing-library/react-native';

import { AppProviders } from '../../app/AppProviders';
import { createFakeServices } from '../support/renderScreen';

export function renderAppHook(useHook, { services = createFakeServices(), initialProps } = {}) {
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  return { ...renderHook(useHook, { wrapper, initialProps }), ...services };
}
