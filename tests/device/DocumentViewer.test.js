import { render, screen } from '@testing-library/react-native';

import { DocumentViewer } from '../../services/device/documentViewer/DocumentViewer';
import { createCacheFile } from './support/createCacheFile';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <View {...props} />;
  }
  return { WebView };
});
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (localUri) => ({ downloadAsync: async () => ({ localUri }) }) },
}));
jest.mock('../../services/device/documentViewer/pdfJsAssets', () => ({
  PDFJS_ASSETS: { 'pdf.mjs': 'file:///mock/cache/pdf.txt' },
}));

function renderViewer(props) {
  render(<DocumentViewer url="https://media.invalid/id" mime="image/jpeg" accessibilityLabel="ID" {...props} />);
  return screen.getByLabelText('ID');
}

function postFromPage(webView, message) {
  return webView.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } });
}

async function getPagePayload(props) {
  await postFromPage(renderViewer(props), { type: 'ready' });
  return JSON.parse(mockPostMessage.mock.lastCall[0]);
}

function mockDownload(content) {
  globalThis.fetch = jest.fn(async () => ({
    ok: true,
    arrayBuffer: async () => Uint8Array.from(Buffer.from(content)).buffer,
  }));
}

beforeEach(() => {
  mockPostMessage.mockClear();
  mockDownload('document');
});

test('the page receives a photo without PDF.js or the URL', async () => {
  expect(await getPagePayload()).toEqual({ mime: 'image/jpeg', base64: 'ZG9jdW1lbnQ=' });
});

test('the page receives a PDF together with the bundled PDF.js', async () => {
  createCacheFile('pdf.txt', 'script');

  expect(await getPagePayload({ mime: 'application/pdf' })).toEqual({
    mime: 'application/pdf',
    base64: 'ZG9jdW1lbnQ=',
    pdfJsFiles: { 'pdf.mjs': 'c2NyaXB0' },
  });
});

test('a document longer than one Base64 chunk arrives unchanged', async () => {
  const bytes = Buffer.from(Array.from({ length: 40_000 }, (_, index) => index % 251));
  mockDownload(bytes);

  expect((await getPagePayload()).base64).toBe(bytes.toString('base64'));
});

test('the download forbids HTTP caching', async () => {
  await getPagePayload();

  expect(fetch.mock.lastCall).toMatchObject(['https://media.invalid/id', { headers: { 'Cache-Control': 'no-store' } }]);
});

test('the page receives the error of an expired URL', async () => {
  fetch.mockResolvedValue({ ok: false, status: 403 });

  expect(await getPagePayload()).toEqual({ errorMessage: 'Error: download failed with HTTP status 403' });
});

test.each([
  ['onLoad', { type: 'load', pageCount: 3 }, { pageCount: 3 }],
  ['onPageChange', { type: 'pageChange', pageNumber: 2 }, 2],
  ['onError', { type: 'error', errorMessage: 'Invalid PDF structure.' }, new Error('Invalid PDF structure.')],
])("%s receives the page's message", async (propName, message, expectedArgument) => {
  const callback = jest.fn();

  await postFromPage(renderViewer({ [propName]: callback }), message);

  expect(callback.mock.calls).toEqual([[expectedArgument]]);
});

test('the WebView refuses to navigate away from the viewer page', () => {
  expect(renderViewer().props.onShouldStartLoadWithRequest({ url: 'https://other.invalid/' })).toBe(false);
});
