import { getLocales } from 'expo-localization';

import { getDeviceLanguages } from '../../services/device/getDeviceLanguages';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('getDeviceLanguages returns each known language once, in order of preference', () => {
  getLocales.mockReturnValue(['de', null, 'de', 'en'].map((languageCode) => ({ languageCode })));

  expect(getDeviceLanguages()).toEqual(['de', 'en']);
});
