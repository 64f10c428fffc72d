import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../support/userActions';
import { listProviderNames, listSubscriptionParams, listTexts, renderSearch } from './renderSearch';

const NEAR_SAFAGA = { status: 'granted', position: { lat: 26.77, lng: 33.938 } };

function createLocation({ initialResult = { status: 'undetermined' }, promptResult }) {
  return { getPosition: jest.fn(async ({ shouldPrompt }) => (shouldPrompt ? promptResult : initialResult)) };
}

function listSpotNames() {
  return listTexts(/Bay$|^Dahab|^El Gouna|^Hurghada|^Marsa|^Safaga/);
}

describe('HomeScreen', () => {
  test.each([
    ['rider', '2027-03-10T08:00:00Z', 'Good morning, Lena'],
    ['rider', '2027-03-10T10:00:00Z', 'Good afternoon, Lena'],
    [null, '2027-03-10T16:00:00Z', 'Good evening'],
  ])('greets role %s at %s with "%s"', async (role, instant, expectedGreeting) => {
    await renderSearch('Explore', { role, now: new Date(instant) });

    expect(screen.getByText(expectedGreeting)).toBeOnTheScreen();
  });

  test('does not prompt for the location at launch', async () => {
    const { device } = await renderSearch('Explore');

    expect(device.location.getPosition.mock.calls).toEqual([[{ shouldPrompt: false }]]);
  });

  test('shows the spots while their counts and the listings load', async () => {
    await renderSearch('Explore', { queries: { listListings: undefined } });

    expect(screen.getByRole('button', { name: 'Dahab' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test("shows a spot's distance and coach count", async () => {
    await renderSearch('Explore', {
      queries: { listSpots: [{ code: 'safaga', providerCount: 14 }] },
      device: { location: createLocation({ initialResult: NEAR_SAFAGA }) },
    });

    expect(screen.getByText('3 km • 14 coaches')).toBeOnTheScreen();
  });

  test('shares one subscription with the results', async () => {
    const { api } = await renderSearch('Explore');

    await pressControl('See all');

    expect(screen.getByText('2 coaches')).toBeOnTheScreen();
    expect(listSubscriptionParams(api, 'listListings')).toEqual([{ spotCode: 'el-gouna' }]);
  });

  test('offers another spot when nobody teaches at the chosen one', async () => {
    await renderSearch('Explore', { queries: { listListings: [] } });

    await pressControl('Choose another spot');

    expect(screen.getByText('Choose a spot')).toBeOnTheScreen();
  });

  test('subscribes again on Retry after a failure', async () => {
    const { api } = await renderSearch('Explore', { queries: { listListings: { reason: 'unknown' } } });

    await pressControl('Try again');

    expect(listSubscriptionParams(api, 'listListings')).toHaveLength(2);
  });

  test('shows an earlier spot from the cache while offline', async () => {
    const { api, device } = await renderSearch('Explore');
    await pressControl('Dahab');
    await pressControl('Back');
    act(() => device.network.setConnected(false));
    api.emitQueryResult('listListings', undefined);

    await pressControl('Change spot, now Dahab');
    await pressControl('El Gouna');

    expect(listProviderNames()).toEqual(['Salma H.', 'North Lagoon', 'Jonas Keller']);
  });
});

describe('SpotsScreen', () => {
  test('lists the 10 spots alphabetically without the location permission', async () => {
    await renderSearch('Spots');

    expect(listSpotNames()).toEqual([
      'Abu Soma Bay',
      'Dahab',
      'El Gouna',
      'Hurghada-Magawish',
      'Lahami Bay',
      'Marsa Alam El Naaba',
      'Marsa Alam Tulip',
      'Ras Soma Bay',
      'Safaga',
      'Soma Bay',
    ]);
  });

  test('sorts by distance once the user allows the location', async () => {
    await renderSearch('Spots', { device: { location: createLocation({ promptResult: NEAR_SAFAGA }) } });

    await pressControl('Use my location');

    expect(listSpotNames().slice(0, 3)).toEqual(['Safaga', 'Abu Soma Bay', 'Soma Bay']);
  });

  test('opens the system settings when the permission is blocked', async () => {
    const location = createLocation({ initialResult: { status: 'blocked' } });
    const { device } = await renderSearch('Spots', { device: { location } });

    await pressControl('Open settings');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });

  test('explains an unavailable position', async () => {
    await renderSearch('Spots', { device: { location: createLocation({ promptResult: { status: 'unavailable' } }) } });

    await pressControl('Use my location');

    expect(screen.getByText(/We could not find your location/)).toBeOnTheScreen();
  });

  test("searches a marker's spot", async () => {
    const { api } = await renderSearch('Spots');
    await act(async () => fireEvent.press(screen.getByText('Map')));

    fireEvent(screen.getByTestId('MapView'), 'markerPress', 'dahab');
    await pressControl('Show coaches');

    expect(screen.getByRole('heading', { name: 'Dahab' })).toBeOnTheScreen();
    expect(listSubscriptionParams(api, 'listListings').at(-1)).toEqual({ spotCode: 'dahab' });
  });

  test('shows only the list when the device has no map', async () => {
    await renderSearch('Explore', { device: { isMapAvailable: false } });

    await pressControl('All spots');

    expect(listSpotNames()).toHaveLength(10);
    expect(screen.queryByText('Map')).toBeNull();
  });
});
