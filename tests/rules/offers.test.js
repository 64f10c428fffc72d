import { LANGUAGES, LEVELS, POLICIES } from '../../functions/domain/catalog.js';
import {
  DURATION_MIN_RANGE,
  MAX_LONG_TEXT_LENGTH,
  MAX_MEETING_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  PRICE_EGP_RANGE,
  RIDER_COUNT_RANGE,
} from '../../functions/domain/limits.js';
import { SPOT_CODES } from '../../functions/domain/spots.js';
import { buildOffer } from '../support/builders.js';
import { DOCUMENTS } from './support/documents.js';
import { listEnumCases, listIntegerCases, listSubsetCases, listTextCases } from './support/fieldCases.js';
import { setUpRules } from './support/setUpRules.js';

const clients = setUpRules();

describe('creating an offer', () => {
  test.each([
    ...listEnumCases('spotCode', SPOT_CODES),
    ...listTextCases('title', { maxLength: MAX_NAME_LENGTH, isRequired: true }),
    ...listTextCases('description', { maxLength: MAX_LONG_TEXT_LENGTH, isRequired: false }),
    ...listEnumCases('level', LEVELS),
    ...listSubsetCases('languages', LANGUAGES, { isRequired: true }),
    ...listIntegerCases('durationMin', DURATION_MIN_RANGE),
    ...listIntegerCases('priceEgp', PRICE_EGP_RANGE),
    ...listIntegerCases('maxRiders', RIDER_COUNT_RANGE),
    ...listEnumCases('policy', POLICIES),
    ...listEnumCases('gearIncluded', [true, false]),
    ...listEnumCases('active', [true, false]),
    ['meetingPoint', 'null', 'denied', null],
    ['meetingPoint', 'a map without note', 'denied', { lat: 28, lng: 34 }],
    ['providerId', 'another provider', 'denied', 'pro-2'],
    ['unknown', 'true', 'denied', true],
    ['id', 'a UUID', 'allowed', '3b241101-e2bb-4255-8caf-4136c566a962'],
    ['id', 'a field path', 'denied', 'offers.other'],
    ['id', '129 characters', 'denied', 'a'.repeat(129)],
  ])('with %s set to %s is %s', async (field, _, expected, value) => {
    expect(await clients.pro.set('offers', buildOffer({ [field]: value }))).toBe(expected);
  });

  test('without a policy is denied', async () => {
    const { policy, ...offer } = buildOffer();

    expect(await clients.pro.set('offers', offer)).toBe('denied');
  });

  test('is allowed before verification', async () => {
    await clients.server.update('providers/pro-1', { verificationStatus: 'none' });

    expect(await clients.pro.set('offers', buildOffer())).toBe('allowed');
  });

  test('is denied to a rider, even under their own id', async () => {
    expect(await clients.rider.set('offers', buildOffer({ providerId: 'rider-1' }))).toBe('denied');
  });
});

describe('updating an offer', () => {
  beforeEach(() => clients.server.set('offers', buildOffer()));

  test.each([
    ['spotCode', 'another spot', 'denied', 'safaga'],
    ['durationMin', 'another duration', 'denied', 60],
    ['providerId', 'another provider', 'denied', 'pro-2'],
    ['priceEgp', 'a negative price', 'denied', -3000],
    ...listTextCases('meetingPoint.note', { maxLength: MAX_MEETING_NOTE_LENGTH, isRequired: false }),
    ['meetingPoint.lat', '90.1', 'denied', 90.1],
    ['meetingPoint.lat', 'NaN', 'denied', NaN],
    ['meetingPoint.lng', '-180.1', 'denied', -180.1],
    ['meetingPoint.lng', 'a numeric string', 'denied', '34.5'],
    ['meetingPoint.unknown', 'a string', 'denied', 'a'],
  ])('with %s set to %s is %s', async (field, _, expected, value) => {
    expect(await clients.pro.update('offers/offer-1', { [field]: value })).toBe(expected);
  });

  test('is allowed for every editable field', async () => {
    const changes = {
      title: 'Big air',
      description: 'Jumps and loops.',
      level: 'advanced',
      languages: ['ar'],
      priceEgp: 4500,
      maxRiders: 2,
      policy: 'strict',
      gearIncluded: false,
      meetingPoint: { lat: 28, lng: 34, note: '' },
      active: false,
    };

    expect(await clients.pro.update('offers/offer-1', changes)).toBe('allowed');
  });

  test('is denied to another pro who names themselves as its provider', async () => {
    expect(await clients.otherPro.set('offers', buildOffer({ providerId: 'pro-2' }))).toBe('denied');
  });
});

describe.each(['offers', 'slots'])('the %s of a rejected provider', (collectionName) => {
  const readCases = [
    ['guest', 'denied'],
    ['rider', 'denied'],
    ['pro', 'allowed'],
  ];

  beforeEach(async () => {
    await clients.server.set(collectionName, DOCUMENTS[collectionName]);
    await clients.server.update('providers/pro-1', { verificationStatus: 'rejected' });
  });

  test.each(readCases)('a get by %s is %s', async (clientName, expected) => {
    expect(await clients[clientName].get(`${collectionName}/${DOCUMENTS[collectionName].id}`)).toBe(expected);
  });

  test.each(readCases)('a list by %s is %s', async (clientName, expected) => {
    expect(await clients[clientName].list(collectionName, { providerId: 'pro-1' })).toBe(expected);
  });
});
