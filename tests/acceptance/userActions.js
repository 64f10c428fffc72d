import { fireEvent, screen, within } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

/** Waits until the control is shown and enabled, then presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function openTab(name) {
  return pressControl(name, 'tab');
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Starts on the welcome screen. */
export async function signIn({ email, password }) {
  await pressControl('Sign in');
  await enterText('Email', email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

export async function filterByLanguage(endonym) {
  await pressControl('Language');
  await pressControl(endonym, 'checkbox');
  await pressControl(/^Show \d+ coach/);
  await screen.findByRole('button', { name: /^Remove / });
}

/** Starts on the Explore tab. */
export async function openProfile({ displayName }) {
  await pressControl('Dahab');
  await pressControl(displayName);
}

export async function openPastBooking(offerTitle) {
  await openTab('Bookings');
  await openTab('Past');
  await pressControl(offerTitle);
}

/** Returns the text that the QR code on the open ticket encodes. */
export async function readQrPayload() {
  return within(await screen.findByLabelText('Check-in QR code')).UNSAFE_getByType(QRCode).props.value;
}

export async function scanQrPayload(payload) {
  fireEvent(await screen.findByTestId('QrScanner'), 'scan', payload);
}
