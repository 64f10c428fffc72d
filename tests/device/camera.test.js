import { act, fireEvent, render, renderHook, renderHookAsync, screen } from '@testing-library/react-native';
import CameraManager from 'expo-camera/build/ExpoCameraManager';
import { AppState } from 'react-native';

import { QrScanner } from '../../services/device/QrScanner';
import { useCameraPermission } from '../../services/device/useCameraPermission';
import { BLOCKED, DENIED, GRANTED, UNDETERMINED } from './support/permissionResponses';

// Only the native module is replaced, so the library's own permission hook runs.
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

async function renderPermission(permission) {
  CameraManager.getCameraPermissionsAsync.mockResolvedValue(permission);
  return (await renderHookAsync(useCameraPermission)).result;
}

test('useCameraPermission reports loading until the permission is known', () => {
  CameraManager.getCameraPermissionsAsync.mockReturnValue(new Promise(() => {}));

  expect(renderHook(useCameraPermission).result.current.status).toBe('loading');
});

test.each([
  ['undetermined', UNDETERMINED],
  ['granted', GRANTED],
  ['denied', DENIED],
  ['blocked', BLOCKED],
])('useCameraPermission reports %s', async (status, permission) => {
  expect((await renderPermission(permission)).current.status).toBe(status);
});

test("requestPermission updates the status with the user's answer", async () => {
  const result = await renderPermission(UNDETERMINED);
  CameraManager.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);

  await act(() => result.current.requestPermission());

  expect(result.current.status).toBe('granted');
});

test('useCameraPermission reads the permission again on return from the system settings', async () => {
  const result = await renderPermission(BLOCKED);
  CameraManager.getCameraPermissionsAsync.mockResolvedValue(GRANTED);

  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));

  expect(result.current.status).toBe('granted');
});

test('QrScanner reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { type: 'qr', data: 'bahari:checkin:booking:token' } });

  expect(onScan).toHaveBeenCalledWith('bahari:checkin:booking:token');
});

test('QrScanner switches the torch on', () => {
  render(<QrScanner isTorchOn onScan={jest.fn()} />);

  expect(screen.root).toHaveProp('enableTorch', true);
});
