/**
 * The WebView's page. It posts `ready`, receives `{ mime, base64, pdfJsFiles }` or `{ errorMessage }`, and then posts
 * `load`, `pageChange` and `error`. The Content Security Policy denies every network request and `eval`. A PDF is only
 * painted to canvases: without PDF.js's scripting sandbox and annotation layer, its scripts and links are inert.
 */
export const VIEWER_HTML = /* HTML */ `<!doctype html>
  <html>
    <head>
      <meta charset="utf-8" />
      <meta
        http-equiv="Content-Security-Policy"
        content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval' data:; style-src 'unsafe-inline'; img-src data:; font-src data:"
      />
      <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6" />
      <style>
        body {
          display: grid;
          align-content: center;
          gap: 12px;
          box-sizing: border-box;
          min-height: 100vh;
          margin: 0;
          padding: 12px;
        }
        img {
          width: 100%;
          height: calc(100vh - 24px);
          object-fit: contain;
        }
        section {
          position: relative;
          background: white;
          box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
        }
        canvas {
          position: absolute;
          width: 100%;
          height: 100%;
        }
      </style>
    </head>
    <body>
      <script>
        const CANVAS_PIXEL_COUNT = 1.5e6 * Math.min(devicePixelRatio, 3);

        function postToApp(message) {
          window.ReactNativeWebView.postMessage(JSON.stringify(message));
        }

        function postError(error) {
          postToApp({ type: 'error', errorMessage: error.message });
        }

        function decodeBase64(base64) {
          const text = atob(base64);
          return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
        }

        async function showImage({ mime, base64 }) {
          const image = new Image();
          image.src = 'data:' + mime + ';base64,' + base64;
          await image.decode();
          document.body.append(image);
          return 1;
        }

        async function openPdf({ base64, pdfJsFiles }) {
          const importFile = (fileName) => import('data:text/javascript;base64,' + pdfJsFiles[fileName]);
          // With the worker module imported here, PDF.js parses on this thread and requests no worker script.
          const [pdfJs] = await Promise.all([importFile('pdf.mjs'), importFile('pdf.worker.mjs')]);
          class BinaryDataFactory {
            async fetch({ filename }) {
              if (!pdfJsFiles[filename]) throw new Error('PDF.js file "' + filename + '" is not bundled');
              return decodeBase64(pdfJsFiles[filename]);
            }
          }
          const verbosity = pdfJs.VerbosityLevel.ERRORS;
          return pdfJs.getDocument({ data: decodeBase64(base64), BinaryDataFactory, verbosity }).promise;
        }

        async function renderPage(pdf, pageNumber, section) {
          if (section.firstChild) return;
          const canvas = section.appendChild(document.createElement('canvas'));
          const page = await pdf.getPage(pageNumber);
          const { width, height } = page.getViewport({ scale: 1 });
          const viewport = page.getViewport({ scale: Math.sqrt(CANVAS_PIXEL_COUNT / (width * height)) });
          section.style.aspectRatio = width / height;
          canvas.width = viewport.width;
          canvas.height = viewport.height;
          await page.render({ canvas, viewport }).promise;
        }

        function getCurrentPageNumber(sections) {
          // The reference line moves from the top edge to the bottom edge, so short first and last pages count too.
          const scrollRange = Math.max(1, document.documentElement.scrollHeight - innerHeight);
          const referenceY = (innerHeight * scrollY) / scrollRange;
          const startedSections = sections.filter((section) => section.getBoundingClientRect().top <= referenceY);
          return Math.max(1, startedSections.length);
        }

        // Only pages within one screen of the viewport keep a canvas, which bounds memory for any page count.
        function renderNearbyPages(pdf, sections) {
          sections.forEach((section, index) => {
            const { top, bottom } = section.getBoundingClientRect();
            if (bottom < -innerHeight || top > 2 * innerHeight) section.replaceChildren();
            else renderPage(pdf, index + 1, section).catch(postError);
          });
        }

        async function showPdf(payload) {
          const pdf = await openPdf(payload);
          const sections = Array.from({ length: pdf.numPages }, () => document.createElement('section'));
          await renderPage(pdf, 1, sections[0]);
          for (const section of sections) section.style.aspectRatio = sections[0].style.aspectRatio;
          document.body.append(...sections);
          renderNearbyPages(pdf, sections);

          let reportedPageNumber = 1;
          addEventListener('resize', () => renderNearbyPages(pdf, sections));
          addEventListener('scroll', () => {
            renderNearbyPages(pdf, sections);
            const pageNumber = getCurrentPageNumber(sections);
            if (pageNumber !== reportedPageNumber) postToApp({ type: 'pageChange', pageNumber });
            reportedPageNumber = pageNumber;
          });
          return pdf.numPages;
        }

        async function showDocument(payload) {
          if (payload.errorMessage) throw new Error(payload.errorMessage);
          const pageCount = await (payload.mime === 'application/pdf' ? showPdf(payload) : showImage(payload));
          postToApp({ type: 'load', pageCount });
        }

        // react-native-webview dispatches on window on iOS and on document on Android; capturing receives both.
        addEventListener('message', ({ data }) => showDocument(JSON.parse(data)).catch(postError), {
          capture: true,
          once: true,
        });
        addEventListener('load', () => postToApp({ type: 'ready' }));
      </script>
    </body>
  </html>`;
