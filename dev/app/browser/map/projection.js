const COAST_CENTER = { lat: 26.5, lng: 34.3 };
const COAST_LAT_SPAN = 5.8;
const BEACH_POINTS_PER_DEGREE = 20_000;

/** Returns an equirectangular projection between `{ lat, lng }` and the view's `{ x, y }`. */
export function createProjection({ scale, center, width, height }) {
  const origin = scale === 'coast' ? COAST_CENTER : center;
  const yScale = scale === 'coast' ? Math.min(height, 1.4 * width) / COAST_LAT_SPAN : BEACH_POINTS_PER_DEGREE;
  const xScale = yScale * Math.cos((origin.lat * Math.PI) / 180);
  const xOffset = width / 2 - origin.lng * xScale;
  const yOffset = height / 2 + origin.lat * yScale;

  return {
    svgTransform: `matrix(${xScale} 0 0 ${-yScale} ${xOffset} ${yOffset})`,
    toPoint: ({ lat, lng }) => ({ x: xOffset + lng * xScale, y: yOffset - lat * yScale }),
    toCoordinate: ({ x, y }) => ({ lat: (yOffset - y) / yScale, lng: (x - xOffset) / xScale }),
  };
}
