import { act, render } from '@testing-library/react-native';

import { LocalizationProvider } from '../../context/LocalizationContext';

export async function renderComponent(element, { locale = 'en' } = {}) {
  const wrapper = ({ children }) => <LocalizationProvider locale={locale}>{children}</LocalizationProvider>;
  render(element, { wrapper });
  // Icons set their state once their font has loaded.
  await act(async () => {});
}
