import { act, fireEvent, screen } from '@testing-library/react-native';

import { ScannerScreen } from '../../../app/pro/checkIn/ScannerScreen';
import { renderScreen } from '../../support/renderScreen';
import { pressControl, typeText } from '../../support/userActions';
import { MORNING_BOOKING, QR_PAYLOAD } from './fixtures';

jest.useFakeTimers();

const SUCCESS = { bookingId: 'booking-1' };

function renderScanner({ scanCheckIn = SUCCESS, ...options } = {}) {
  return renderScreen(ScannerScreen, {
    role: 'pro',
    queries: { getBooking: MORNING_BOOKING },
    functions: { scanCheckIn },
    ...options,
  });
}

function renderWithPermission(status, requestPermission) {
  return renderScanner({ device: { useCameraPermission: () => ({ status, requestPermission }) } });
}

async function scanPayloads(...payloads) {
  const { onScan } = screen.getByTestId('QrScanner').props;
  await act(async () => payloads.forEach((payload) => onScan(payload)));
}

async function submitTypedCode(code) {
  await typeText('Check-in code', code);
  await pressControl('Check in');
}

function listRequestIds(api) {
  return api.callFunction.mock.calls.map(([, { requestId }]) => requestId);
}

describe('scanning', () => {
  test('makes one call for a burst of five identical scans', async () => {
    const { api } = await renderScanner();
    await scanPayloads(...Array(5).fill(QR_PAYLOAD));
    expect(api.callFunction.mock.calls).toEqual([
      ['scanCheckIn', { requestId: expect.any(String), bookingId: 'booking-1', qrToken: 'token-1' }],
    ]);
  });

  test('ignores scans while a result is shown', async () => {
    const { api } = await renderScanner();
    await scanPayloads(QR_PAYLOAD);
    await scanPayloads(QR_PAYLOAD);
    expect(api.callFunction).toHaveBeenCalledTimes(1);
  });

  test('confirms a check-in with the cash amount and a haptic', async () => {
    const { device } = await renderScanner();
    await scanPayloads(QR_PAYLOAD);
    expect(screen.getByText('Lena is checked in')).toBeOnTheScreen();
    expect(screen.getByText('EGP 4,800')).toBeOnTheScreen();
    expect(device.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  test('confirms a check-in while its booking is still loading', async () => {
    await renderScanner({ queries: {} });
    await scanPayloads(QR_PAYLOAD);
    expect(screen.getByText('The rider is checked in')).toBeOnTheScreen();
  });

  test('reuses the requestId in a retry after a network failure', async () => {
    const scanCheckIn = jest.fn(() => SUCCESS).mockReturnValueOnce({ reason: 'offline' });
    const { api } = await renderScanner({ scanCheckIn });
    await scanPayloads(QR_PAYLOAD);
    await pressControl('Try again');
    const [firstId, secondId] = listRequestIds(api);
    expect(secondId).toBe(firstId);
  });

  test('sends a new requestId when a checked-in ticket is scanned again', async () => {
    const { api } = await renderScanner();
    await scanPayloads(QR_PAYLOAD);
    await pressControl('Collect later');
    await scanPayloads(QR_PAYLOAD);
    expect(new Set(listRequestIds(api)).size).toBe(2);
  });

  test('records the cash', async () => {
    const { api } = await renderScanner();
    await scanPayloads(QR_PAYLOAD);
    await pressControl('Cash received');
    expect(api.callFunction).toHaveBeenLastCalledWith('recordCashReceived', { bookingId: 'booking-1' });
  });

  test.each([
    ['scan_too_early', /opens on Tue 16 Mar, 08:00/],
    ['scan_too_late', 'Too late to scan'],
    ['already_checked_in', 'Already checked in'],
    ['booking_cancelled', 'Booking cancelled'],
    ['wrong_provider', 'This ticket is for another coach.'],
    ['not_allowed', 'Check-in did not finish'],
  ])('explains the refusal %s', async (reason, expectedText) => {
    await renderScanner({ scanCheckIn: { reason, details: { opensAt: '2027-03-16T06:00:00.000Z' } } });
    await scanPayloads(QR_PAYLOAD);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('rejects a foreign QR code without a call', async () => {
    const { api } = await renderScanner();
    await scanPayloads('https://example.com/menu');
    expect(screen.getByText('Not a Bahari code')).toBeOnTheScreen();
    expect(api.callFunction).not.toHaveBeenCalled();
  });

  test('says why it does not scan while offline', async () => {
    const { api } = await renderScanner({ isOffline: true });
    await scanPayloads(QR_PAYLOAD);
    expect(screen.getByText('You need a connection for this.')).toBeOnTheScreen();
    expect(api.callFunction).not.toHaveBeenCalled();
  });

  test('turns the torch on', async () => {
    await renderScanner();
    await pressControl('Turn the torch on');
    expect(screen.getByTestId('QrScanner')).toHaveProp('isTorchOn', true);
  });
});

describe('manual entry', () => {
  test.each(['k7m 4qx', 'K٧M-٤QX'])('sends %s as K7M4QX', async (code) => {
    const { api } = await renderScanner();
    await pressControl('Enter code');
    await submitTypedCode(code);
    expect(api.callFunction).toHaveBeenCalledWith('scanCheckIn', {
      requestId: expect.any(String),
      checkInCode: 'K7M4QX',
    });
  });

  test('explains a malformed code without a call', async () => {
    const { api } = await renderWithPermission('denied');
    await submitTypedCode('K7M');
    expect(screen.getByText(/A code has 6 letters and digits/)).toBeOnTheScreen();
    expect(api.callFunction).not.toHaveBeenCalled();
  });

  test('keeps a code that the server does not know', async () => {
    await renderScanner({ scanCheckIn: { reason: 'unknown_check_in_code' } });
    await pressControl('Enter code');
    await submitTypedCode('K7M4QX');
    expect(screen.getByText('Code not found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Check-in code')).toHaveDisplayValue('K7M4QX');
  });
});

describe('camera permission', () => {
  test.each(['loading', 'undetermined', 'denied', 'blocked'])('does not mount the camera when %s', async (status) => {
    await renderWithPermission(status);
    expect(screen.queryByTestId('QrScanner')).toBeNull();
  });

  test.each(['undetermined', 'denied'])('can be requested when %s', async (status) => {
    const requestPermission = jest.fn();
    await renderWithPermission(status, requestPermission);
    fireEvent.press(screen.getByText('Use the camera'));
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('links to the settings when blocked', async () => {
    const { device } = await renderWithPermission('blocked');
    fireEvent.press(screen.getByText('Open settings'));
    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });
});
