import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { pickers } from '../../services/device/pickers';
import { createCacheFile } from './support/createCacheFile';
import { BLOCKED, DENIED, GRANTED } from './support/permissionResponses';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKER_NAMES = ['takePhoto', 'pickPhoto', 'pickDocument'];
const HEIC_HEADER = '\0\0\0\x18ftypheic';

function mockPickerResult(result) {
  getDocumentAsync.mockResolvedValue(result);
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
}

function mockPickedFile(name, content) {
  mockPickerResult({ canceled: false, assets: [{ uri: createCacheFile(name, content), name, fileName: name }] });
}

function mockDecodedImage(dimensions) {
  const saveAsync = async ({ format }) => ({ uri: createCacheFile(`converted.${format}`, '1234') });
  const image = { ...dimensions, saveAsync, release: jest.fn() };
  const context = { renderAsync: jest.fn(async () => image), resize: jest.fn(() => context), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  mockPickedFile('id.jpg', HEIC_HEADER);
  mockDecodedImage({ width: 4032, height: 3024 });
});

test.each(PICKER_NAMES)('%s converts HEIC bytes named id.jpg to a JPEG', async (pickerName) => {
  expect(await pickers[pickerName]()).toEqual({
    status: 'picked',
    file: { uri: 'file:///mock/cache/converted.jpeg', name: 'id.jpg', size: 4, mime: 'image/jpeg' },
  });
});

test.each(PICKER_NAMES)('%s reports a cancellation', async (pickerName) => {
  mockPickerResult({ canceled: true, assets: null });

  expect(await pickers[pickerName]()).toEqual({ status: 'cancelled' });
});

test.each(PICKER_NAMES)('%s refuses an empty file', async (pickerName) => {
  mockPickedFile('id.jpg', '');

  await expect(pickers[pickerName]()).rejects.toMatchObject({ reason: 'file_empty' });
});

test.each([
  [
    { width: 4032, height: 3024 },
    { width: 2048, height: 1536 },
  ],
  [
    { width: 3024, height: 4032 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('a photo of %j is saved as %j', async (dimensions, expectedDimensions) => {
  const context = mockDecodedImage(dimensions);

  await pickers.pickPhoto();

  expect(context.resize).toHaveBeenCalledWith(expectedDimensions);
});

test('takePhoto names a photo that has no fileName', async () => {
  mockPickerResult({ canceled: false, assets: [{ uri: createCacheFile('capture', HEIC_HEADER), fileName: null }] });

  expect(await pickers.takePhoto()).toMatchObject({ file: { name: 'photo.jpg' } });
});

test.each([
  ['denied', DENIED],
  ['blocked', BLOCKED],
])('takePhoto reports a %s camera permission', async (status, permission) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(permission);

  expect(await pickers.takePhoto()).toEqual({ status });
});

test('takePhoto reports denied when the storage permission is refused below Android 10', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await pickers.takePhoto()).toEqual({ status: 'denied' });
});

test('pickDocument identifies a PDF by its bytes', async () => {
  mockPickedFile('scan.jpg', '%PDF-1.7');

  expect(await pickers.pickDocument()).toEqual({
    status: 'picked',
    file: { uri: 'file:///mock/cache/scan.jpg', name: 'scan.jpg', size: 8, mime: 'application/pdf' },
  });
});

test('pickDocument accepts a PDF of exactly 10 MB', async () => {
  mockPickedFile('scan.pdf', '%PDF-1.7'.padEnd(10_485_760));

  expect(await pickers.pickDocument()).toMatchObject({ status: 'picked' });
});

test('pickDocument refuses a PDF over 10 MB and names the limit', async () => {
  mockPickedFile('scan.pdf', '%PDF-1.7'.padEnd(10_485_761));

  await expect(pickers.pickDocument()).rejects.toMatchObject({ reason: 'file_too_large', details: { limit: 10 } });
});

test('pickDocument refuses a text file named certificate.pdf', async () => {
  mockPickedFile('certificate.pdf', 'text');
  mockDecodedImage({}).renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(pickers.pickDocument()).rejects.toMatchObject({ reason: 'file_type_unsupported' });
});
