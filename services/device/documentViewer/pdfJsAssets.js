/** Metro asset modules; see metro.config.js. The decoders cover the CCITT, JBIG2 and JPEG 2000 images of scanned PDFs. */
export const PDFJS_ASSETS = {
  'pdf.mjs': require('../../../assets/pdfjs/pdf.txt'),
  'pdf.worker.mjs': require('../../../assets/pdfjs/pdf.worker.txt'),
  'jbig2.wasm': require('pdfjs-dist/wasm/jbig2.wasm'),
  'openjpeg.wasm': require('pdfjs-dist/wasm/openjpeg.wasm'),
};
