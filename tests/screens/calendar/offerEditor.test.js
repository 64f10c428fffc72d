import { act, fireEvent, screen } from '@testing-library/react-native';

import { OfferEditorScreen } from '../../../app/pro/offers/OfferEditorScreen';
import { buildProvider } from '../../support/builders';
import { pressControl, typeText } from '../../support/userActions';
import { buildActiveOffers, INACTIVE_OFFER } from './fixtures';
import { renderSupplyScreen } from './renderSupplyScreen';

jest.useFakeTimers();

const PRICE_LABEL = 'Full price per rider (EGP)';
const DUPLICATE_PARAMS = { sourceOfferId: 'offer-3' };

const renderEditor = (options) => renderSupplyScreen(OfferEditorScreen, options);
const stubLocation = (result) => ({ getPosition: async () => result });

test('shows a skeleton while the offers load', async () => {
  await renderEditor({ queries: { listActiveOffers: undefined } });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  [{ reason: 'unknown' }, /Something went wrong/],
  [{ reason: 'not_allowed' }, 'We could not find this offer'],
])('the offer result %j shows %s', async (getOffer, expectedText) => {
  await renderEditor({ params: { offerId: 'offer-1' }, queries: { getOffer } });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('disables saving while offline', async () => {
  await renderEditor({ isOffline: true });
  expect(screen.getByLabelText('Save offer')).toBeDisabled();
});

test('saves a new active offer with the spot and languages of the profile', async () => {
  const { api } = await renderEditor({ device: { createId: () => 'new-offer' } });
  await typeText('Title', ' Jump clinic ');
  await typeText(PRICE_LABEL, '4,500');
  await pressControl('Strict', 'radio');
  await act(async () => fireEvent(screen.getByTestId('MapView'), 'mapPress', { lat: 28.48, lng: 34.51 }));
  await pressControl('Save offer');

  expect(api.saveOffer).toHaveBeenCalledWith('new-offer', {
    title: 'Jump clinic',
    description: '',
    level: 'beginner',
    languages: ['de', 'en'],
    maxRiders: 2,
    gearIncluded: false,
    spotCode: 'dahab',
    durationMin: 120,
    priceEgp: 4500,
    policy: 'strict',
    meetingPoint: { lat: 28.48, lng: 34.51, note: '' },
    active: true,
  });
});

test('names every missing field when the profile is empty', async () => {
  await renderEditor({ queries: { getProvider: buildProvider({ spots: [], languages: [] }) } });
  await pressControl('Save offer');
  expect(
    screen.getByText('Please check: Title, Teaching languages, Full price per rider (EGP), Spot, Meeting point.'),
  ).toBeOnTheScreen();
});

test.each(['٣٠٠٠', '3.000', '3 000'])('splits the typed price %s into deposit and cash', async (priceText) => {
  await renderEditor();
  await typeText(PRICE_LABEL, priceText);
  expect(screen.getByText('EGP 600')).toBeOnTheScreen();
  expect(screen.getByText('EGP 2,400')).toBeOnTheScreen();
});

test.each([
  ['30.5', 'Enter whole pounds, such as 3000.'],
  ['200001', 'The maximum is 200,000.'],
])('refuses the price %s', async (priceText, expectedText) => {
  await renderEditor({ params: DUPLICATE_PARAMS });
  await typeText(PRICE_LABEL, priceText);
  await pressControl('Save offer');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('locks the spot and duration of a saved offer', async () => {
  await renderEditor({ params: { offerId: 'offer-1' } });
  expect(screen.getByText(/The spot and the duration are fixed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Safaga|Duration: increase/)).toBeNull();
});

test('does not reactivate an inactive offer on editing', async () => {
  const { api } = await renderEditor({ params: { offerId: 'offer-3' }, queries: { getOffer: INACTIVE_OFFER } });
  await pressControl('Save changes');
  expect(api.saveOffer).toHaveBeenCalledWith('offer-3', expect.not.objectContaining({ active: true }));
});

test('saves a duplicate under a new id with another duration', async () => {
  const { api } = await renderEditor({
    params: DUPLICATE_PARAMS,
    queries: { getOffer: INACTIVE_OFFER },
    device: { createId: () => 'copy' },
  });
  await pressControl('Duration: increase');
  await pressControl('Save offer');
  expect(api.saveOffer.mock.calls).toMatchObject([['copy', { title: 'Downwinder', durationMin: 135, active: true }]]);
});

test('retries a failed save with the same id and values', async () => {
  const { api } = await renderEditor({ params: DUPLICATE_PARAMS });
  api.saveOffer.mockRejectedValueOnce({ reason: 'offline' });
  await pressControl('Save offer');
  expect(screen.getByText(/We could not reach Bahari/)).toBeOnTheScreen();
  await pressControl('Save offer');
  expect(api.saveOffer.mock.calls[1]).toEqual(api.saveOffer.mock.calls[0]);
});

test('requires a new pin after the spot changes', async () => {
  await renderEditor({ params: DUPLICATE_PARAMS });
  await pressControl('Safaga', 'radio');
  await pressControl('Save offer');
  expect(screen.getByText('Pin the meeting point so that riders can find you.')).toBeOnTheScreen();
});

test('allows a 30th active offer at one spot', async () => {
  await renderEditor({ queries: { listActiveOffers: buildActiveOffers(29) } });
  expect(screen.getByLabelText('Save offer')).toBeEnabled();
});

test('refuses a 31st active offer at one spot', async () => {
  await renderEditor({ queries: { listActiveOffers: buildActiveOffers(30) } });
  expect(screen.getByLabelText('Save offer')).toBeDisabled();
  expect(screen.getByText(/up to 30 active offers at Dahab/)).toBeOnTheScreen();
});

test.each([
  [{ status: 'granted', position: { lat: 28.48, lng: 34.51 } }, 'Pinned at 28.48000, 34.51000.'],
  [{ status: 'granted', position: { lat: 29.477, lng: 34.507 } }, /This pin is 111 km from Dahab/],
  [{ status: 'denied' }, /needs your permission/],
  [{ status: 'blocked' }, 'Open settings'],
  [{ status: 'unavailable' }, /could not find your exact location/],
])('without a map, the location result %j shows %s', async (result, expectedText) => {
  await renderEditor({ device: { isMapAvailable: false, location: stubLocation(result) } });
  await pressControl('Use my location');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
