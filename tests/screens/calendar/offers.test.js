import { act, fireEvent, screen } from '@testing-library/react-native';

import { OffersScreen } from '../../../app/pro/offers/OffersScreen';
import { buildProvider } from '../../support/builders';
import { pressControl } from '../../support/userActions';
import { buildActiveOffers, INACTIVE_OFFER, NO_OFFERS } from './fixtures';
import { renderSupplyScreen } from './renderSupplyScreen';

jest.useFakeTimers();

const renderOffers = (options) => renderSupplyScreen(OffersScreen, options);

test('shows a skeleton while the offers load', async () => {
  await renderOffers({ queries: { listActiveOffers: undefined } });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  ['unknown', /Something went wrong/],
  ['not_allowed', /no longer available to you/],
])('shows the %s query failure', async (reason, expectedText) => {
  await renderOffers({ queries: { listActiveOffers: { reason } } });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens the editor from the empty state', async () => {
  const { onNavigate } = await renderOffers({ queries: NO_OFFERS });
  await pressControl('Create your first offer');
  expect(onNavigate).toHaveBeenCalledWith('OfferEditor', undefined);
});

test('disables creation while offline', async () => {
  await renderOffers({ isOffline: true });
  expect(screen.getByLabelText('New offer')).toBeDisabled();
});

test('tells an unverified provider that the offers are hidden', async () => {
  await renderOffers({ queries: { getProvider: buildProvider({ verificationStatus: 'pending' }) } });
  expect(screen.getByText('Riders will see your offers once you are verified.')).toBeOnTheScreen();
});

test('lists inactive offers last', async () => {
  await renderOffers();
  expect(screen.getAllByLabelText(/^Options for/).at(-1)).toHaveAccessibleName('Options for Downwinder');
});

test('loads more inactive offers at the end of the list', async () => {
  const { api } = await renderOffers();
  const loadMore = api.emitFullPage('listInactiveOffers', [INACTIVE_OFFER]);
  fireEvent(screen.getByText('Downwinder'), 'endReached');
  expect(loadMore).toHaveBeenCalledTimes(1);
});

test('opens the editor with the offer to duplicate', async () => {
  const { onNavigate } = await renderOffers();
  await pressControl('Options for First flights');
  await pressControl('Duplicate');
  expect(onNavigate).toHaveBeenCalledWith('OfferEditor', { sourceOfferId: 'offer-1' });
});

test.each([
  ['Deactivate', 'First flights', ['offer-1', { active: false }]],
  ['Reactivate', 'Downwinder', ['offer-3', { active: true }]],
])('%s saves only the active flag, after a confirmation', async (label, title, expectedCall) => {
  const { api } = await renderOffers();
  await pressControl(`Options for ${title}`);
  await pressControl(label);
  await pressControl(label);
  expect(api.saveOffer.mock.calls).toEqual([expectedCall]);
});

test('refuses to reactivate a 31st offer at one spot', async () => {
  const { api } = await renderOffers();
  await pressControl('Options for Downwinder');
  await act(async () => api.emitQueryResult('listActiveOffers', buildActiveOffers(30)));
  await pressControl('Reactivate');
  expect(screen.getByLabelText('Reactivate')).toBeDisabled();
  expect(screen.getByText(/up to 30 active offers at Dahab/)).toBeOnTheScreen();
});
