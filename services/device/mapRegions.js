const COAST_CENTER = { lat: 26.5, lng: 34.3 };

/** Degrees of latitude that a map shows at each scale. */
export const LAT_SPANS = { coast: 5.8, beach: 0.012 };

export function getMapCenter({ scale, center, markers }) {
  return scale === 'coast' ? COAST_CENTER : (center ?? markers[0] ?? COAST_CENTER);
}
