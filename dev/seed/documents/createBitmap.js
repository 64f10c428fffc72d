import { PNG } from 'pngjs';

/** Each glyph is polylines, separated by spaces, of `xy` digit pairs on a grid 4 wide and 6 high. */
const GLYPHS = {
  A: '062046 1434',
  B: '033342413000063645443303',
  C: '4130100105163645',
  D: '00304145360600',
  E: '40000646 0333',
  F: '400006 0333',
  G: '41301001051636454323',
  H: '0006 4046 0343',
  I: '1030 2026 1636',
  J: '4045361605',
  K: '0006 4004 1346',
  L: '000646',
  M: '0600234046',
  N: '06004640',
  O: '103041453616050110',
  P: '06003041423303',
  Q: '103041453616050110 2446',
  R: '06003041423303 2346',
  S: '413010010213334445361605',
  T: '0040 2026',
  U: '000516364540',
  V: '002640',
  W: '0016223640',
  X: '0046 4006',
  Y: '002340 2326',
  Z: '00400646',
  0: '103041453616050110',
  1: '112026 1636',
  2: '01103041420646',
  9: '163645413010010213334342',
  '<': '410345',
};

function getDistanceToSegment([x, y], [startX, startY], [endX, endY]) {
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const projection = ((x - startX) * deltaX + (y - startY) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.sqrt((x - startX - fraction * deltaX) ** 2 + (y - startY - fraction * deltaY) ** 2);
}

/** Returns a minimal drawing surface. Colours are `[red, green, blue]`, and shapes must lie inside it. */
export function createBitmap(size) {
  const png = new PNG(size);
  const getOffset = (x, y) => (y * png.width + x) * 4;

  function blendPixel(offset, color, opacity) {
    color.forEach((value, channel) => {
      png.data[offset + channel] += (value - png.data[offset + channel]) * opacity;
    });
  }

  function fillRectangle({ x, y, width, height, color }) {
    const pixel = Buffer.from([...color, 255]);
    for (let row = y; row < y + height; row += 1) png.data.fill(pixel, getOffset(x, row), getOffset(x + width, row));
  }

  /** Draws a line with round caps, or a disc if `to` is omitted. */
  function drawLine({ from, to = from, radius, color }) {
    const margin = Math.ceil(radius);
    for (let y = Math.min(from[1], to[1]) - margin; y <= Math.max(from[1], to[1]) + margin; y += 1) {
      for (let x = Math.min(from[0], to[0]) - margin; x <= Math.max(from[0], to[0]) + margin; x += 1) {
        const opacity = Math.min(1, radius + 0.5 - getDistanceToSegment([x, y], from, to));
        if (opacity > 0) blendPixel(getOffset(x, y), color, opacity);
      }
    }
  }

  function drawGlyph(glyph, { x, y, scale, color }) {
    for (const polyline of glyph.split(' ')) {
      const points = polyline.match(/../g).map(([column, row]) => [x + column * scale, y + row * scale]);
      points.slice(1).forEach((to, index) => drawLine({ from: points[index], to, radius: scale * 0.45, color }));
    }
  }

  /** Draws `text` in capitals without accents. A character without a glyph is a space. */
  function drawText(text, style) {
    const characters = [
      ...text
        .normalize('NFD')
        .replace(/\p{Mark}/gu, '')
        .toUpperCase(),
    ];
    for (const [index, character] of characters.entries()) {
      if (GLYPHS[character]) drawGlyph(GLYPHS[character], { ...style, x: style.x + index * 6 * style.scale });
    }
  }

  return { fillRectangle, drawLine, drawText, encodePng: () => PNG.sync.write(png, { filterType: 2 }) };
}
