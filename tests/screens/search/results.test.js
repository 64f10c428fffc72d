import { act, screen, within } from '@testing-library/react-native';

import { pressControl, typeText } from '../../support/userActions';
import { listProviderNames, listSubscriptionParams, renderSearch } from './renderSearch';

async function filterByLanguage(endonym) {
  await pressControl('Language');
  await pressControl(endonym, 'checkbox');
  await pressControl(/^Show/);
}

describe('ResultsScreen', () => {
  test('shows the tick, rating, languages and lowest full price on a card', async () => {
    await renderSearch('Results');

    const card = within(screen.getByRole('button', { name: /Salma H\./ }));
    expect(card.getByLabelText('Certificate checked')).toBeOnTheScreen();
    expect(card.getByLabelText('Rated 4.9 out of 5, 128 reviews')).toBeOnTheScreen();
    expect(card.getByText('German, English, Arabic')).toBeOnTheScreen();
    expect(card.getByText('from EGP 3,000')).toBeOnTheScreen();
  });

  test('lists an away provider last, with the end of the away period', async () => {
    await renderSearch('Results');

    expect(listProviderNames()).toEqual(['Salma H.', 'North Lagoon', 'Jonas Keller']);
    expect(screen.getByText('Away until Sun 21 Mar')).toBeOnTheScreen();
  });

  test('sorts by the lowest price', async () => {
    await renderSearch('Results');

    await pressControl('Sort by: Top rated');
    await pressControl('Lowest price', 'radio');

    expect(listProviderNames()).toEqual(['North Lagoon', 'Salma H.', 'Jonas Keller']);
  });

  test('filters without another read', async () => {
    const { api } = await renderSearch('Results');

    await filterByLanguage('Deutsch');

    expect(listProviderNames()).toEqual(['Salma H.']);
    expect(listSubscriptionParams(api, 'listListings')).toHaveLength(1);
  });

  test('filters while offline', async () => {
    const { device } = await renderSearch('Results');
    act(() => device.network.setConnected(false));

    await filterByLanguage('Polski');

    expect(listProviderNames()).toEqual(['North Lagoon']);
  });

  test('names the searched language first on a card', async () => {
    await renderSearch('Results');

    await filterByLanguage('Polski');

    expect(screen.getByText('Polish, English +2')).toBeOnTheScreen();
  });

  test('removes a filter through its chip', async () => {
    await renderSearch('Results');
    await filterByLanguage('Deutsch');

    await pressControl('Remove German');

    expect(listProviderNames()).toHaveLength(3);
  });

  test('shows the empty state when no coach matches', async () => {
    await renderSearch('Results');

    await filterByLanguage('Türkçe');

    expect(screen.getByText('No coaches match — widen dates or price.')).toBeOnTheScreen();
  });

  test('keeps an away provider reachable below the empty state', async () => {
    await renderSearch('Results');

    await filterByLanguage('Nederlands');

    expect(screen.getByText('No coaches match — widen dates or price.')).toBeOnTheScreen();
    expect(listProviderNames()).toEqual(['Jonas Keller']);
  });

  test("keeps a guest's filters on sign-in", async () => {
    const { api } = await renderSearch('Results', { role: null });
    await filterByLanguage('Deutsch');

    await act(async () => api.emitSession({ uid: 'rider-1', role: 'rider' }));

    expect(listProviderNames()).toEqual(['Salma H.']);
  });

  test('shows a skeleton while loading', async () => {
    await renderSearch('Results', { queries: { listListings: undefined } });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('shows the failure of the query', async () => {
    await renderSearch('Results', { queries: { listListings: { reason: 'unknown' } } });

    expect(screen.getByText('We could not load this')).toBeOnTheScreen();
  });

  test('shows the offline state for a spot that is not cached', async () => {
    await renderSearch('Results', { isOffline: true, queries: { listListings: undefined } });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});

describe('FilterSheet', () => {
  beforeEach(async () => {
    await renderSearch('Results');
    await pressControl('Filters');
  });

  test.each(['٢٥٠٠', '2,500', '2.500', '2 500'])('reads the typed price "%s" as 2500', async (text) => {
    await typeText('Maximum (EGP)', text);

    await pressControl('Show 1 coach');

    expect(screen.getByText('Up to EGP 2,500')).toBeOnTheScreen();
  });

  test.each([
    ['30.5', '', 'Enter whole pounds, such as 3000.'],
    ['cheap', '', 'Enter a number.'],
    ['4.000', '3000', 'The maximum is below the minimum.'],
  ])('refuses the price range "%s" to "%s" with "%s"', async (minText, maxText, expectedMessage) => {
    await typeText('Minimum (EGP)', minText);
    await typeText('Maximum (EGP)', maxText);

    await pressControl('Show coaches');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('clears the level on a second tap', async () => {
    await pressControl('Advanced', 'radio');

    await pressControl('Advanced', 'radio');

    expect(screen.getByRole('button', { name: 'Show 2 coaches' })).toBeOnTheScreen();
  });

  test('resets the draft with Clear all', async () => {
    await pressControl('School', 'checkbox');

    await pressControl('Clear all');

    expect(screen.getByRole('checkbox', { name: 'School' })).not.toBeChecked();
  });

  test('discards the draft when it is closed', async () => {
    await pressControl('School', 'checkbox');

    await pressControl('Close');

    expect(listProviderNames()).toHaveLength(3);
  });
});
