// Loads the page of the phone's document viewer on its own, with the messaging of react-native-webview.
import fs from 'node:fs';
import { createRequire } from 'node:module';

import { expect, test } from '@playwright/test';

const require = createRequire(import.meta.url);
const { VIEWER_HTML } = require('../../services/device/documentViewer/viewerHtml.js');

const readPdfJsBuild = (name) => fs.readFileSync(require.resolve(`pdfjs-dist/legacy/build/${name}.min.mjs`), 'base64');
const PDFJS_FILES = { 'pdf.mjs': readPdfJsBuild('pdf'), 'pdf.worker.mjs': readPdfJsBuild('pdf.worker') };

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
