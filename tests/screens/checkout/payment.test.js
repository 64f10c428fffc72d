import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, View } from 'react-native';

import { AppProviders } from '../../../app/AppProviders';
import { PaymentScreen } from '../../../app/payment/PaymentScreen';
import { createFakeServices } from '../../support/renderScreen';
import { pressControl, typeText } from '../../support/userActions';
import { buildHold, buildPayment } from './fixtures';

const Stack = createNativeStackNavigator();
const CLOCK_TWO_HOURS_AHEAD = new Date('2027-03-10T10:00:18Z');

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the screen above Tabs and SlotPicker, because leaving it and replacing its stack are under test. */
async function renderPayment({ booking, payments = [], params, queries, ...options } = {}) {
  const services = createFakeServices({
    queries: { getBooking: buildHold(booking), listPayments: payments, ...queries },
    ...options,
  });
  const navigationRef = createNavigationContainerRef();
  const routes = [
    { name: 'Tabs' },
    { name: 'SlotPicker' },
    { name: 'Payment', params: { bookingId: 'booking-1', ...params } },
  ];

  render(
    <AppProviders services={services}>
      <NavigationContainer ref={navigationRef} initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={View} />
          <Stack.Screen name="SlotPicker" component={View} />
          <Stack.Screen name="Payment" component={PaymentScreen} />
          <Stack.Screen name="BookingDetail" component={View} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});
  return { ...services, listRouteNames: () => navigationRef.getRootState().routes.map(({ name }) => name) };
}

jest.useFakeTimers();

test.each([
  ['unknown', 'We could not load this'],
  ['not_allowed', 'We cannot show this booking'],
])('explains a booking query that fails with %s', async (reason, expectedText) => {
  await renderPayment({ queries: { getBooking: { reason } } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('disables payment offline', async () => {
  await renderPayment({ isOffline: true });

  expect(screen.getByRole('button', { name: 'Pay EGP 1,200' })).toBeDisabled();
});

test('counts down the time left of a resumed hold', async () => {
  await renderPayment({ now: new Date('2027-03-10T08:00:18Z') });

  expect(screen.getByText('09:42')).toBeOnTheScreen();
});

test('counts down a new hold correctly on a device whose clock is two hours ahead', async () => {
  await renderPayment({ now: CLOCK_TWO_HOURS_AHEAD, params: { heldAtMs: Date.parse('2027-03-10T10:00:00Z') } });

  expect(screen.getByText('09:42')).toBeOnTheScreen();
});

test('keeps a resumed hold payable on a device whose clock is two hours ahead', async () => {
  await renderPayment({ now: CLOCK_TWO_HOURS_AHEAD });

  expect(screen.getByRole('button', { name: 'Pay EGP 1,200' })).toBeEnabled();
});

test("opens the gateway's page for the preselected card", async () => {
  const startPayment = { paymentRef: 'gateway-1', checkoutUrl: 'https://gateway.example.com/pay' };
  const { api, device } = await renderPayment({ functions: { startPayment } });

  await pressControl('Pay EGP 1,200');

  expect(api.callFunction).toHaveBeenCalledWith('startPayment', { bookingId: 'booking-1', method: 'card' });
  expect(device.openBrowser).toHaveBeenCalledWith('https://gateway.example.com/pay');
});

async function payByWallet(typedNumber) {
  await pressControl('Mobile wallet', 'radio');
  await typeText('Wallet number', typedNumber);
  await pressControl('Pay EGP 1,200');
}

test('normalises a wallet number typed with a country code and spaces', async () => {
  const { api } = await renderPayment();

  await payByWallet('+20 10 1234 5678');

  expect(api.callFunction).toHaveBeenCalledWith('startPayment', {
    bookingId: 'booking-1',
    method: 'wallet',
    walletPhone: '01012345678',
  });
});

test('refuses an incomplete wallet number inline', async () => {
  const { api } = await renderPayment();

  await payByWallet('010 12');

  expect(screen.getByText(/Enter an Egyptian mobile number/)).toBeOnTheScreen();
  expect(api.callFunction).not.toHaveBeenCalled();
});

test('resumes the waiting state of a pending wallet payment', async () => {
  await renderPayment({
    payments: [buildPayment({ method: 'wallet', attemptNumber: 2 }), buildPayment({ status: 'failed' })],
  });

  expect(screen.getByText('Approve the request in your wallet')).toBeOnTheScreen();
});

test('returns from the waiting state to the payment methods', async () => {
  await renderPayment({ payments: [buildPayment()] });

  await pressControl('Pay another way');

  expect(screen.getByRole('radio', { name: 'Mobile wallet' })).toBeOnTheScreen();
});

test('polls confirmPayment every 3 seconds until the payment settles', async () => {
  const { api } = await renderPayment({ payments: [buildPayment()] });

  await advanceTime(6000);
  act(() => api.emitQueryResult('listPayments', [buildPayment({ status: 'failed' })]));
  await advanceTime(6000);

  expect(api.callFunction.mock.calls.map(([name]) => name)).toEqual([
    'confirmPayment',
    'confirmPayment',
    'confirmPayment',
  ]);
});

test('checks the payment at once on return to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const { api } = await renderPayment({ payments: [buildPayment()] });
  api.callFunction.mockClear();

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(api.callFunction.mock.calls).toEqual([['confirmPayment', { bookingId: 'booking-1' }]]);
});

test("closes the gateway's page after a decline", async () => {
  const { api, device } = await renderPayment({ payments: [buildPayment()] });

  act(() => api.emitQueryResult('listPayments', [buildPayment({ status: 'failed' })]));

  expect(device.dismissBrowser).toHaveBeenCalledTimes(1);
});

test('offers a retry after a decline', async () => {
  await renderPayment({ payments: [buildPayment({ status: 'failed' })] });

  expect(screen.getByText('Your payment was declined')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay EGP 1,200' })).toBeEnabled();
});

test('confirms a successful payment with a message and haptic feedback', async () => {
  const { api, device } = await renderPayment({ payments: [buildPayment()] });

  await act(async () => api.emitQueryResult('getBooking', buildHold({ status: 'confirmed' })));

  expect(screen.getByText('You are booked!')).toBeOnTheScreen();
  expect(device.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

test('replaces the checkout screens with the ticket after a successful payment', async () => {
  const { api, listRouteNames } = await renderPayment();

  await act(async () => api.emitQueryResult('getBooking', buildHold({ status: 'confirmed' })));
  await advanceTime(1500);

  expect(listRouteNames()).toEqual(['Tabs', 'BookingDetail']);
});

test('asks for push permission after a successful payment', async () => {
  const { device } = await renderPayment({ booking: { status: 'confirmed' } });

  await advanceTime(1500);

  expect(device.push.register).toHaveBeenCalledTimes(1);
});

test('leads from an expired hold back to the slot picker', async () => {
  const { listRouteNames } = await renderPayment({ booking: { status: 'expired' } });

  await pressControl('Choose another time');

  expect(listRouteNames()).toEqual(['Tabs', 'SlotPicker']);
});

test('shows the ended hold when startPayment refuses with hold_expired', async () => {
  await renderPayment({ functions: { startPayment: { reason: 'hold_expired' } } });

  await pressControl('Pay EGP 1,200');

  expect(screen.getByText('Your hold has ended')).toBeOnTheScreen();
});

test('explains a hold that bad weather ended', async () => {
  await renderPayment({ booking: { status: 'expired', cancelReason: 'weather' } });

  expect(screen.getByText('This time has been called off. Choose another day.')).toBeOnTheScreen();
});

test('tells the rider that a late payment was refunded', async () => {
  await renderPayment({ booking: { status: 'expired', refundEgp: 1200, refundStatus: 'issued' } });

  expect(screen.getByText(/We have refunded all EGP 1,200/)).toBeOnTheScreen();
});

test('leaves without releasing the hold when the rider keeps it', async () => {
  const { api, listRouteNames } = await renderPayment();

  await pressControl('Back');
  await pressControl('Keep the hold and leave');

  expect(api.callFunction).not.toHaveBeenCalled();
  expect(listRouteNames()).toEqual(['Tabs', 'SlotPicker']);
});

test.each([
  ['leaves after releasing the hold', 'expired', 'SlotPicker'],
  ['stays when the hold to release turns out to be paid', 'confirmed', 'Payment'],
])('%s', async (_, bookingStatus, expectedRouteName) => {
  const { api, listRouteNames } = await renderPayment({ functions: { releaseHold: { bookingStatus } } });

  await pressControl('Back');
  await pressControl('Release the hold');

  expect(api.callFunction).toHaveBeenCalledWith('releaseHold', { bookingId: 'booking-1' });
  expect(listRouteNames().at(-1)).toBe(expectedRouteName);
});
