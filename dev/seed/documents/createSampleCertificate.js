// Writes a PDF 1.4 file directly: A4 landscape pages in points, with the origin at the bottom left.
const NAVY = '0.09 0.22 0.40';
const GOLD = '0.80 0.62 0.22';
const GREY = '0.35 0.40 0.48';
const WHITE = '1 1 1';
const MODULES = [
  'Teaching methods',
  'Site and wind assessment',
  'Boat rescue',
  'First aid and CPR',
  'Supervised teaching',
];

function drawText(text, { x = 80, y, size = 16, font = 'Regular', color = GREY }) {
  // The standard fonts lack most accented letters, and a parenthesis or backslash would end the string.
  const literal = text.normalize('NFD').replace(/[^ -~]|[()\\]/g, '');
  return `BT ${color} rg /${font} ${size} Tf ${x} ${y} Td (${literal}) Tj ET`;
}

function drawFrame(title) {
  return [
    '0.99 0.98 0.95 rg 0 0 842 595 re f',
    `${NAVY} rg 30 465 782 100 re f`,
    `${GOLD} RG 3 w 30 30 782 535 re S`,
    drawText(title, { y: 503, size: 32, font: 'Bold', color: WHITE }),
    drawText('SPECIMEN. Sample data for development, not a real certificate.', { y: 55, size: 12 }),
  ];
}

function drawCertificatePage({ name, issuer, number, expiresOn }) {
  const fields = Object.entries({ Issuer: issuer, Number: number, 'Valid until': expiresOn });
  return [
    ...drawFrame('Kiteboarding Instructor Certificate'),
    drawText('This certifies that', { y: 395 }),
    drawText(name.slice(0, 30), { y: 340, size: 42, font: 'Bold', color: NAVY }),
    drawText('has passed the Level 2 examination and may teach riders of every level.', { y: 295 }),
    ...fields.flatMap(([label, value], index) => [
      drawText(label, { x: 80 + index * 160, y: 190, size: 14 }),
      drawText(value, { x: 80 + index * 160, y: 160, size: 22, font: 'Bold', color: NAVY }),
    ]),
    // A very short line with round caps is a disc.
    `1 J ${GOLD} RG 130 w 690 170 m 690.1 170 l S ${NAVY} RG 112 w 690 170 m 690.1 170 l S`,
    drawText('LEVEL 2', { x: 650, y: 163, size: 20, font: 'Bold', color: WHITE }),
  ];
}

function drawTrainingPage() {
  return [
    ...drawFrame('Training record'),
    ...MODULES.flatMap((moduleName, index) => {
      const y = 400 - index * 62;
      return [
        drawText(moduleName, { y, size: 20, color: NAVY }),
        drawText('Passed', { x: 690, y, size: 20, font: 'Bold', color: NAVY }),
        `${GOLD} RG 0.5 w 80 ${y - 22} m 762 ${y - 22} l S`,
      ];
    }),
  ];
}

function encodePdf(pages) {
  const getPageNumber = (pageIndex) => 5 + pageIndex * 2;
  const pageReferences = pages.map((_, index) => `${getPageNumber(index)} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} /MediaBox [0 0 842 595] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
    ...pages.flatMap((commands, index) => {
      const stream = commands.join('\n');
      const resources = '<< /Font << /Regular 3 0 R /Bold 4 0 R >> >>';
      return [
        `<< /Type /Page /Parent 2 0 R /Resources ${resources} /Contents ${getPageNumber(index) + 1} 0 R >>`,
        `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}

/** Returns a two-page specimen certificate as PDF bytes. `details` is `{ name, issuer, number, expiresOn }`. */
export function createSampleCertificate(details) {
  return encodePdf([drawCertificatePage(details), drawTrainingPage()]);
}
