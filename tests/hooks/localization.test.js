import { renderHook } from '@testing-library/react-native';

import { LocalizationProvider, useLocalization } from '../../context/LocalizationContext';

test.each([
  [45, '45 min'],
  [90, '90 min'],
  [120, '2 h'],
  [135, '2 h 15 min'],
  [585, '9 h 45 min'],
])('formatDuration formats %i minutes as "%s"', (durationMin, expected) => {
  const wrapper = ({ children }) => <LocalizationProvider locale="en">{children}</LocalizationProvider>;

  const { result } = renderHook(useLocalization, { wrapper });

  expect(result.current.formatDuration(durationMin)).toBe(expected);
});
