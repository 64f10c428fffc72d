export const LABEL_HEIGHT = 28;

const ROW_HEIGHT = LABEL_HEIGHT + 6;
const PIN_GAP = 16;

/** Pushes apart the labels of one side, given north to south, until no two rows overlap. */
function spreadRows(pins, height) {
  const rows = pins.map((pin) => pin.y);
  for (let pass = 0; pass < pins.length ** 2; pass += 1) {
    for (let index = 1; index < rows.length; index += 1) {
      const shift = Math.max(0, ROW_HEIGHT - (rows[index] - rows[index - 1])) / 2;
      rows[index - 1] = Math.max(ROW_HEIGHT / 2, rows[index - 1] - shift);
      rows[index] = Math.min(height - ROW_HEIGHT / 2, rows[index] + shift);
    }
  }
  return pins.map((pin, index) => ({ ...pin, labelY: rows[index] }));
}

/** Adds `side`, `labelX` and `labelY` to each pin. Labels alternate sides and clear every pin in their row. */
export function layOutLabels(pins, height) {
  const sortedPins = [...pins].sort((first, second) => first.y - second.y);
  return ['right', 'left'].flatMap((side, sideIndex) => {
    const sidePins = sortedPins.filter((_, index) => index % 2 === sideIndex);
    return spreadRows(sidePins, height).map((pin) => {
      const rowXs = [pin.x, ...pins.filter(({ y }) => Math.abs(y - pin.labelY) < LABEL_HEIGHT).map(({ x }) => x)];
      return { ...pin, side, labelX: side === 'right' ? Math.max(...rowXs) + PIN_GAP : Math.min(...rowXs) - PIN_GAP };
    });
  });
}
