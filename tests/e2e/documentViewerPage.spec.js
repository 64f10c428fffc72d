// Loads the page of the phone's document viewer on its own, with the messaging of react-native-webview.
import fs from 'node:fs';
import { createRequire } from 'node:module';

import { expect, test } from '@playwright/test';

const require = createRequire(import.meta.url);
const { VIEWER_HTML } = require('../../services/device/documentViewer/viewerHtml.js');

const readPdfJsFile = (filePath) => fs.readFileSync(require.resolve(`pdfjs-dist/${filePath}`), 'base64');
const PDFJS_FILES = {
  'pdf.mjs': readPdfJsFile('legacy/build/pdf.min.mjs'),
  'pdf.worker.mjs': readPdfJsFile('legacy/build/pdf.worker.min.mjs'),
  'jbig2.wasm': readPdfJsFile('wasm/jbig2.wasm'),
};

// One page covered by a black CCITT Group 4 image, the encoding of a black-and-white scan.
const SCANNED_PDF = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 80 80] >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /Contents 4 0 R /Resources << /XObject << /Scan 5 0 R >> >> >> endobj
4 0 obj << /Length 25 >> stream
80 0 0 80 0 0 cm /Scan Do
endstream endobj
5 0 obj << /Subtype /Image /Width 8 /Height 8 /BitsPerComponent 1 /ColorSpace /DeviceGray /Decode [1 0] /Length 9
/Filter [/ASCIIHexDecode /CCITTFaxDecode] /DecodeParms [null << /K -1 /Columns 8 /Rows 8 >>] >> stream
FF001001>
endstream endobj
trailer << /Root 1 0 R >>`;

test.use({ isMobile: true, viewport: { width: 390, height: 400 } });

/** Returns a PDF whose pages are red, except for the last, which is blue. */
async function createPdf(page, pageCount) {
  const colors = [...Array(pageCount - 1).fill('red'), 'blue'];
  const sheets = colors.map((color) => `<div style="height: 100vh; background: ${color}">Certificate</div>`);
  await page.setContent(`<body style="margin: 0">${sheets.join('')}</body>`);
  return page.pdf({ format: 'A4', printBackground: true });
}

/** Returns the array that collects the page's messages. */
async function showDocument(page, mime, bytes) {
  const messages = [];
  await page.exposeFunction('postToTest', (json) => messages.push(JSON.parse(json)));
  await page.evaluate('window.ReactNativeWebView = { postMessage: postToTest }');
  await page.setContent(VIEWER_HTML);
  await expect.poll(() => messages).toEqual([{ type: 'ready' }]);
  const payload = JSON.stringify({ mime, base64: bytes.toString('base64'), pdfJsFiles: PDFJS_FILES });
  await page.evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), payload);
  await expect.poll(() => messages.length).toBe(2);
  return messages;
}

function readCenterColor(canvas) {
  return [...canvas.getContext('2d').getImageData(canvas.width / 2, canvas.height / 2, 1, 1).data];
}

function scrollToEnd(page) {
  return page.evaluate(() => window.scrollTo(0, document.body.scrollHeight));
}

test('the viewer reports the page count of a PDF', async ({ page }) => {
  const messages = await showDocument(page, 'application/pdf', await createPdf(page, 3));

  expect(messages.at(-1)).toEqual({ type: 'load', pageCount: 3 });
});

test('the viewer paints the first and the last page of a PDF', async ({ page }) => {
  await showDocument(page, 'application/pdf', await createPdf(page, 5));
  expect(await page.locator('section:first-of-type canvas').evaluate(readCenterColor)).toEqual([255, 0, 0, 255]);

  await scrollToEnd(page);

  await expect
    .poll(() => page.locator('section:last-of-type canvas').evaluate(readCenterColor))
    .toEqual([0, 0, 255, 255]);
});

test('the viewer paints a black-and-white scan', async ({ page }) => {
  await showDocument(page, 'application/pdf', Buffer.from(SCANNED_PDF));

  expect(await page.locator('section canvas').evaluate(readCenterColor)).toEqual([0, 0, 0, 255]);
});

test('scrolling to the end reports the last page number', async ({ page }) => {
  const messages = await showDocument(page, 'application/pdf', await createPdf(page, 3));

  await scrollToEnd(page);

  await expect.poll(() => messages.at(-1)).toEqual({ type: 'pageChange', pageNumber: 3 });
});

test('a PDF of 200 pages holds only two canvases', async ({ page }) => {
  await showDocument(page, 'application/pdf', await createPdf(page, 200));

  await expect(page.locator('section canvas')).toHaveCount(2);
});

test('the viewer shows a photo as one page', async ({ page }) => {
  const messages = await showDocument(page, 'image/png', fs.readFileSync(require.resolve('../../assets/icon.png')));

  expect(messages.at(-1)).toEqual({ type: 'load', pageCount: 1 });
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 1024);
});

for (const mime of ['application/pdf', 'image/jpeg']) {
  test(`the viewer reports an error for a corrupt ${mime} file`, async ({ page }) => {
    const messages = await showDocument(page, mime, Buffer.from('%PDF-1.7 truncated'));

    expect(messages.at(-1)).toMatchObject({ type: 'error' });
  });
}

test('the page can make no network request', async ({ page }) => {
  await page.route('**', (route) => route.fulfill({ status: 200 }));
  await showDocument(page, 'application/pdf', await createPdf(page, 1));

  await expect(page.evaluate(() => fetch('https://mock.invalid/', { mode: 'no-cors' }))).rejects.toThrow(
    'Failed to fetch',
  );
});
