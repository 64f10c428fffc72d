import * as WebBrowser from 'expo-web-browser';

import { dismissBrowser, openBrowser } from '../../services/device/browser';

jest.mock('expo-web-browser');

test('openBrowser opens the URL in the in-app browser', async () => {
  await openBrowser('https://gateway.invalid/checkout');

  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith('https://gateway.invalid/checkout');
});

test('dismissBrowser resolves when the browser is already closed, which iOS rejects', async () => {
  WebBrowser.dismissBrowser.mockRejectedValue(new Error('There is no browser to dismiss'));

  await expect(dismissBrowser()).resolves.toBeUndefined();
});

test('dismissBrowser resolves when the library returns no promise, as on Android', async () => {
  WebBrowser.dismissBrowser.mockReturnValue(undefined);

  await expect(dismissBrowser()).resolves.toBeUndefined();
});
