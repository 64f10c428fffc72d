import { getDistanceKm, getSpot, SPOTS } from '../../functions/domain/spots.js';

test('the spots are the ten of the Red Sea coast', () => {
  expect(SPOTS.map((spot) => spot.name)).toEqual([
    'El Gouna',
    'Hurghada-Magawish',
    'Soma Bay',
    'Abu Soma Bay',
    'Ras Soma Bay',
    'Safaga',
    'Dahab',
    'Marsa Alam Tulip',
    'Marsa Alam El Naaba',
    'Lahami Bay',
  ]);
});

test('getSpot finds a spot by its code', () => {
  expect(getSpot('dahab')).toEqual({ code: 'dahab', name: 'Dahab', lat: 28.477, lng: 34.507 });
});

test.each([
  ['the same point', 0, { lat: 28, lng: 34 }, { lat: 28, lng: 34 }],
  ['one degree of latitude', 111, { lat: 27, lng: 34 }, { lat: 28, lng: 34 }],
  ['one degree of longitude at 60° north', 56, { lat: 60, lng: 33 }, { lat: 60, lng: 34 }],
  ['one degree across the antimeridian', 111, { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }],
])('the distance for %s is %i km', (_, expected, origin, destination) => {
  expect(Math.round(getDistanceKm(origin, destination))).toBe(expected);
});
