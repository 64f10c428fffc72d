import { SCENE_CANVAS } from '../constants/scenes';

/** The square of the canvas that holds the kite and the rider. */
const FOCUS = { top: 36, size: 186 };
const MIN_FULL_WIDTH_SCALE = 0.8;
const RIDGE_STEP = 28;
const RIPPLE_STEP = 26;

/** Returns a repeatable pseudo-random number in [0, 1). */
function getNoise(index, seed) {
  return Math.abs(Math.sin(index * 12.9898 + seed * 78.233) * 43758.5453) % 1;
}

/** Returns the indexes of the `step`-wide columns that cover `viewport`, with a margin on each side. */
function listColumnIndexes(viewport, step) {
  const firstIndex = Math.floor(viewport.x / step) - 1;
  return Array.from({ length: Math.ceil(viewport.width / step) + 3 }, (_, offset) => firstIndex + offset);
}

/** Returns the canvas region that fills a box of `width` by `height` points and contains the kite and the rider. */
export function getViewport({ width, height }) {
  const scale = Math.min(
    Math.min(width, height) / FOCUS.size,
    Math.max(MIN_FULL_WIDTH_SCALE, width / SCENE_CANVAS.width),
  );
  const size = { width: width / scale, height: height / scale };
  const right = SCENE_CANVAS.width + Math.max(0, size.width - SCENE_CANVAS.width) / 3;
  const bottom = Math.min(SCENE_CANVAS.height, FOCUS.top + size.height);
  return { x: right - size.width, y: bottom - size.height, ...size, scale };
}

/** Like `getViewport`, but keeps the kite and the rider out of the `top` and `end` margins of the box. */
export function getInsetViewport({ width, height }, { top, end }) {
  const { x, y, scale } = getViewport({ width: width - end, height: height - top });
  return { x, y: y - top / scale, width: width / scale, height: height / scale, scale };
}

export function createRidgePath(viewport, peakHeight) {
  const { horizonY } = SCENE_CANVAS;
  const points = listColumnIndexes(viewport, RIDGE_STEP).map((index) => {
    const x = (index + getNoise(index, peakHeight) / 2) * RIDGE_STEP;
    const heightRatio = (index % 2 === 0 ? 0.7 : 0.35) + getNoise(index, peakHeight + 1) * 0.3;
    return `${Math.round(x)} ${Math.round(horizonY - peakHeight * heightRatio)}`;
  });
  return `M${points.join('L')}V${horizonY}H${viewport.x - RIDGE_STEP}Z`;
}

export function createBeachPath({ x, width }) {
  return `M${x} ${SCENE_CANVAS.horizonY - 1}h${width}v3q${-width / 2} 0 ${-width} 10Z`;
}

export function createRipplePath(viewport, seed) {
  return listColumnIndexes(viewport, RIPPLE_STEP)
    .map((index) => {
      const y = SCENE_CANVAS.horizonY + 18 + Math.round(getNoise(index, seed) * 68);
      return `M${index * RIPPLE_STEP} ${y}h${10 + Math.round(getNoise(index, seed + 2) * 24)}`;
    })
    .join('');
}
