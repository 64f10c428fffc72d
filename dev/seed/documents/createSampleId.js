import { createBitmap } from './createBitmap.js';

const WIDTH = 856;
const HEIGHT = 540;
const MAX_NAME_CHARACTERS = 22;
const COLORS = {
  card: [232, 241, 238],
  header: [24, 92, 96],
  portrait: [200, 214, 220],
  silhouette: [116, 136, 152],
  label: [90, 103, 122],
  text: [26, 32, 44],
  white: [255, 255, 255],
};

function drawPortrait({ fillRectangle, drawLine }) {
  fillRectangle({ x: 40, y: 130, width: 210, height: 250, color: COLORS.portrait });
  drawLine({ from: [145, 220], to: [145, 235], radius: 48, color: COLORS.silhouette });
  drawLine({ from: [145, 385], radius: 88, color: COLORS.silhouette });
  fillRectangle({ x: 40, y: 380, width: 210, height: 100, color: COLORS.card });
}

/** Returns a specimen identity card for `name` as PNG bytes. */
export function createSampleId(name) {
  const bitmap = createBitmap({ width: WIDTH, height: HEIGHT });
  const { fillRectangle, drawText } = bitmap;
  const shortName = name.slice(0, MAX_NAME_CHARACTERS);

  fillRectangle({ x: 0, y: 0, width: WIDTH, height: HEIGHT, color: COLORS.card });
  fillRectangle({ x: 0, y: 0, width: WIDTH, height: 96, color: COLORS.header });
  drawText('Identity card', { x: 40, y: 33, scale: 5, color: COLORS.white });
  drawText('Specimen', { x: 676, y: 39, scale: 3, color: COLORS.white });
  drawPortrait(bitmap);

  const fields = { Name: shortName, 'Date of birth': '12 Oct 1992', 'Card number': '000 120 291' };
  Object.entries(fields).forEach(([label, value], index) => {
    drawText(label, { x: 290, y: 140 + index * 88, scale: 2, color: COLORS.label });
    drawText(value, { x: 290, y: 168 + index * 88, scale: 4, color: COLORS.text });
  });

  fillRectangle({ x: 0, y: 416, width: WIDTH, height: HEIGHT - 416, color: COLORS.white });
  ['ID SPECIMEN 000120291', shortName].forEach((line, index) => {
    const machineReadableLine = line.replace(/[ .]/g, '<').padEnd(43, '<');
    drawText(machineReadableLine, { x: 42, y: 448 + index * 40, scale: 3, color: COLORS.text });
  });
  return bitmap.encodePng();
}
