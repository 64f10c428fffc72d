import { LAT_SPANS } from '../../../../services/device/mapRegions';

// A taller view shows more latitude instead of zooming in, which would leave no room for the labels.
const MAX_HEIGHT_TO_WIDTH = 1.2;

/** Returns an equirectangular projection between `{ lat, lng }` and the view's `{ x, y }`. */
export function createProjection({ scale, center, width, height }) {
  const yScale = Math.min(height, MAX_HEIGHT_TO_WIDTH * width) / LAT_SPANS[scale];
  const xScale = yScale * Math.cos((center.lat * Math.PI) / 180);
  const xOffset = width / 2 - center.lng * xScale;
  const yOffset = height / 2 + center.lat * yScale;

  return {
    svgTransform: `matrix(${xScale} 0 0 ${-yScale} ${xOffset} ${yOffset})`,
    toPoint: ({ lat, lng }) => ({ x: xOffset + lng * xScale, y: yOffset - lat * yScale }),
    toCoordinate: ({ x, y }) => ({ lat: (yOffset - y) / yScale, lng: (x - xOffset) / xScale }),
  };
}
