const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/**
 * PDF.js runs inside the document viewer's WebView, so it ships as assets. Metro tells assets from source by extension
 * alone and other packages need `.mjs` as source, so the two builds are copied to git-ignored `.txt` files.
 */
function copyPdfJsBuilds() {
  const outputDirectory = path.join(__dirname, 'assets', 'pdfjs');
  fs.mkdirSync(outputDirectory, { recursive: true });
  for (const name of ['pdf', 'pdf.worker']) {
    fs.copyFileSync(
      require.resolve(`pdfjs-dist/legacy/build/${name}.min.mjs`),
      path.join(outputDirectory, `${name}.txt`),
    );
  }
}

copyPdfJsBuilds();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('txt', 'wasm');

module.exports = config;
