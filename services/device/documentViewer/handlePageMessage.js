import { downloadAsBase64 } from './downloadAsBase64';
import { PDFJS_ASSETS } from './pdfJsAssets';

async function readPdfJsFiles(readAssetAsBase64) {
  const readEntry = async ([fileName, assetModule]) => [fileName, await readAssetAsBase64(assetModule)];
  return Object.fromEntries(await Promise.all(Object.entries(PDFJS_ASSETS).map(readEntry)));
}

/** A failure also goes through the page, so that one for a page that has since been replaced is dropped. */
async function sendDocument({ url, mime, readAssetAsBase64, postToPage }) {
  try {
    const [base64, pdfJsFiles] = await Promise.all([
      downloadAsBase64(url),
      mime === 'application/pdf' ? readPdfJsFiles(readAssetAsBase64) : undefined,
    ]);
    postToPage(JSON.stringify({ mime, base64, pdfJsFiles }));
  } catch (error) {
    postToPage(JSON.stringify({ errorMessage: String(error) }));
  }
}

/** Handles one JSON message from the page in viewerHtml.js. */
export async function handlePageMessage(json, { onLoad, onPageChange, onError, ...source }) {
  const message = JSON.parse(json);
  if (message.type === 'ready') await sendDocument(source);
  if (message.type === 'load') onLoad?.({ pageCount: message.pageCount });
  if (message.type === 'pageChange') onPageChange?.(message.pageNumber);
  if (message.type === 'error') onError?.(new Error(message.errorMessage));
}
