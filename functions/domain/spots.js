const EARTH_RADIUS_KM = 6371;

/** Coordinates are estimates, up to 3 km off: use them for sorting and the overview map, never as a meeting point. */
export const SPOTS = [
  { code: 'el-gouna', name: 'El Gouna', lat: 27.425, lng: 33.672 },
  { code: 'hurghada-magawish', name: 'Hurghada-Magawish', lat: 27.15, lng: 33.833 },
  { code: 'soma-bay', name: 'Soma Bay', lat: 26.852, lng: 33.98 },
  { code: 'abu-soma-bay', name: 'Abu Soma Bay', lat: 26.813, lng: 33.947 },
  { code: 'ras-soma-bay', name: 'Ras Soma Bay', lat: 26.882, lng: 33.99 },
  { code: 'safaga', name: 'Safaga', lat: 26.794, lng: 33.938 },
  { code: 'dahab', name: 'Dahab', lat: 28.477, lng: 34.507 },
  { code: 'marsa-alam-tulip', name: 'Marsa Alam Tulip', lat: 25.421, lng: 34.693 },
  { code: 'marsa-alam-el-naaba', name: 'Marsa Alam El Naaba', lat: 25.375, lng: 34.725 },
  { code: 'lahami-bay', name: 'Lahami Bay', lat: 24.221, lng: 35.424 },
];
export const SPOT_CODES = SPOTS.map((spot) => spot.code);

export function getSpot(spotCode) {
  return SPOTS.find((spot) => spot.code === spotCode);
}

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance between two `{ lat, lng }` coordinates. */
export function getDistanceKm(origin, destination) {
  const latTerm = Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(origin.lat)) * Math.cos(toRadians(destination.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
