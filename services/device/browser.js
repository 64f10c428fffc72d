import * as WebBrowser from 'expo-web-browser';

/** Resolves when the browser closes on iOS, but as soon as it opens on Android. */
export async function openBrowser(url) {
  await WebBrowser.openBrowserAsync(url);
}

/** Has no effect on Android, where only the user can close a Custom Tab. */
export async function dismissBrowser() {
  try {
    await WebBrowser.dismissBrowser();
  } catch {
    // iOS rejects when the user has already closed the browser.
  }
}
