import { act, fireEvent, screen } from '@testing-library/react-native';

import { PasswordResetScreen } from '../../../app/auth/PasswordResetScreen';
import { SignInScreen } from '../../../app/auth/SignInScreen';
import { SignUpScreen } from '../../../app/auth/SignUpScreen';
import { WelcomeScreen } from '../../../app/auth/WelcomeScreen';
import { renderScreen } from '../../support/renderScreen';
import { pressControl, typeText } from '../../support/userActions';

function renderAsGuest(ScreenComponent, options) {
  return renderScreen(ScreenComponent, { role: null, ...options });
}

async function fillSignUpForm() {
  await typeText('Full name', ' Lena Vogel ');
  await typeText('Email', 'Lena@Example.com ');
  await typeText('Password', 'north-wind');
}

test.each([
  ['Continue with Google', WelcomeScreen],
  ['Create account', SignUpScreen],
  ['Sign in', SignInScreen],
  ['Send reset link', PasswordResetScreen],
])('disables "%s" offline and says why', async (name, ScreenComponent) => {
  await renderAsGuest(ScreenComponent, { isOffline: true });

  expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByText('You need a connection for this.')).toBeOnTheScreen();
});

describe('welcome', () => {
  test.each([
    ['Continue with Apple', 'apple.com'],
    ['Continue with Google', 'google.com'],
  ])('"%s" signs in with %s', async (name, providerId) => {
    const { api } = await renderAsGuest(WelcomeScreen);
    await pressControl(name);
    expect(api.signInWithProvider).toHaveBeenCalledWith(providerId);
  });

  test('shows a failed social sign-in inline', async () => {
    const { api } = await renderAsGuest(WelcomeScreen);
    api.signInWithProvider.mockRejectedValue({ reason: 'email_in_use' });

    await pressControl('Continue with Google');

    expect(screen.getByText('This email already has an account. Sign in instead.')).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  test('sends the chosen role with the normalised name and email', async () => {
    const { api } = await renderAsGuest(SignUpScreen);

    await pressControl('Professional', 'radio');
    await fillSignUpForm();
    await pressControl('Create account');

    expect(api.signUp).toHaveBeenCalledWith({
      role: 'pro',
      name: 'Lena Vogel',
      email: 'lena@example.com',
      password: 'north-wind',
      locale: 'en',
    });
  });

  test.each([
    ['Full name', ' ', 'This is required.'],
    ['Email', 'lena', 'Enter an email address, such as name@example.com.'],
    ['Password', 'short', 'Use at least 8 characters.'],
  ])('refuses %s "%s" inline', async (label, text, message) => {
    const { api } = await renderAsGuest(SignUpScreen);

    await fillSignUpForm();
    await typeText(label, text);
    await pressControl('Create account');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(api.signUp).not.toHaveBeenCalled();
  });

  test.each([
    ['Terms of use', 'https://example.com/terms'],
    ['Privacy notice', 'https://example.com/privacy'],
  ])('"%s" opens %s', async (name, url) => {
    const { device } = await renderAsGuest(SignUpScreen);
    await pressControl(name, 'link');
    expect(device.openBrowser).toHaveBeenCalledWith(url);
  });
});

describe('sign-in', () => {
  test('submits with the return key of the password field', async () => {
    const { api } = await renderAsGuest(SignInScreen);

    await typeText('Email', 'Lena@Example.com ');
    await typeText('Password', 'north-wind');
    await act(async () => void fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

    expect(api.signIn).toHaveBeenCalledWith({ email: 'lena@example.com', password: 'north-wind' });
  });

  test('keeps the input after a wrong password', async () => {
    const { api } = await renderAsGuest(SignInScreen, { params: { email: 'lena@example.com' } });
    api.signIn.mockRejectedValue({ reason: 'wrong_credentials' });

    await typeText('Password', 'south-wind');
    await pressControl('Sign in');

    expect(screen.getByText(/email and password do not match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('south-wind');
  });

  test('passes the typed email to the password reset', async () => {
    const { onNavigate } = await renderAsGuest(SignInScreen);

    await typeText('Email', 'lena@example.com');
    await pressControl('Forgot your password?');

    expect(onNavigate).toHaveBeenCalledWith('PasswordReset', { email: 'lena@example.com' });
  });
});

test('the password reset confirms the address that it sent the link to', async () => {
  const { api } = await renderAsGuest(PasswordResetScreen, { params: { email: 'Lena@example.com' } });

  await pressControl('Send reset link');

  expect(api.sendPasswordReset).toHaveBeenCalledWith({ email: 'lena@example.com', locale: 'en' });
  expect(screen.getByText(/If lena@example.com has an account/)).toBeOnTheScreen();
});
