import { File } from 'expo-file-system';

import { uploadFile } from '../../services/device/uploadFile';

const REQUEST = {
  url: 'https://functions.invalid/uploadMedia?kind=id',
  headers: { Authorization: 'Bearer token' },
  file: { uri: 'file:///mock/cache/id.jpg', name: 'id.jpg', size: 200 },
};

function mockNativeUpload() {
  const upload = {};
  jest.spyOn(File.prototype, 'upload').mockImplementation(
    (url, options) =>
      new Promise((resolve, reject) => {
        Object.assign(upload, { url, options, resolve, reject });
        options.signal.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
      }),
  );
  return upload;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('uploadFile sends the headers to the URL in a foreground session', () => {
  const upload = mockNativeUpload();

  uploadFile(REQUEST);

  expect(upload).toMatchObject({
    url: 'https://functions.invalid/uploadMedia?kind=id',
    options: { headers: { Authorization: 'Bearer token' }, sessionType: 'foreground' },
  });
});

test('uploadFile resolves with the status and body of a refusal', async () => {
  const upload = mockNativeUpload();
  const result = uploadFile(REQUEST);

  upload.resolve({ status: 400, body: '{"error":{}}', headers: {} });

  expect(await result).toEqual({ status: 400, body: '{"error":{}}' });
});

test('uploadFile reports progress as a fraction', () => {
  const upload = mockNativeUpload();
  const onProgress = jest.fn();
  uploadFile({ ...REQUEST, onProgress });

  upload.options.onProgress({ bytesSent: 50, totalBytes: 200 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('uploadFile rejects as offline when the connection fails', async () => {
  const upload = mockNativeUpload();
  const result = uploadFile(REQUEST);

  upload.reject(new Error('Unable to upload a file'));

  await expect(result).rejects.toMatchObject({ reason: 'offline' });
});

test('uploadFile rejects as offline after 45 seconds without progress', async () => {
  mockNativeUpload();
  const result = uploadFile(REQUEST);

  jest.advanceTimersByTime(45_000);

  await expect(result).rejects.toMatchObject({ reason: 'offline' });
});

test('uploadFile does not abort a slow upload that makes progress', () => {
  const upload = mockNativeUpload();
  uploadFile(REQUEST);

  jest.advanceTimersByTime(40_000);
  upload.options.onProgress({ bytesSent: 50, totalBytes: 200 });
  jest.advanceTimersByTime(40_000);

  expect(upload.options.signal.aborted).toBe(false);
});
