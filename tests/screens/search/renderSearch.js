import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { HomeScreen } from '../../../app/search/HomeScreen';
import { ProviderProfileScreen } from '../../../app/search/profile/ProviderProfileScreen';
import { ResultsScreen } from '../../../app/search/ResultsScreen';
import { SearchProvider } from '../../../app/search/SearchProvider';
import { SpotsScreen } from '../../../app/search/SpotsScreen';
import { buildListing, buildOpenDates } from '../../domain/support/listings';
import { renderScreen } from '../../support/renderScreen';

// VirtualizedList sets state from a timer, which would otherwise fire outside act().
jest.useFakeTimers();

const Stack = createNativeStackNavigator();

const LISTINGS = [
  buildListing({
    displayName: 'Salma H.',
    ticked: true,
    ratingAvg: 4.9,
    ratingCount: 128,
    offers: [{}, { level: 'advanced', priceEgp: 4800, openDates: buildOpenDates('2027-03-18') }],
  }),
  buildListing({
    providerId: 'pro-2',
    displayName: 'North Lagoon',
    type: 'school',
    languages: ['en', 'ru', 'cs', 'pl'],
    ratingAvg: 4.5,
    ratingCount: 12,
    offers: [{ languages: ['pl'], priceEgp: 2400, openDates: buildOpenDates('2027-03-25') }],
  }),
  buildListing({
    providerId: 'pro-3',
    displayName: 'Jonas Keller',
    awayFrom: '2027-03-08',
    awayUntil: '2027-03-21',
    offers: [{ languages: ['nl'], priceEgp: 4200 }],
  }),
];

/** Renders the search screens below their provider, starting at `routeName`. Takes the options of `renderScreen`. */
export function renderSearch(routeName, { queries, ...options } = {}) {
  function SearchNavigator() {
    return (
      <SearchProvider>
        <Stack.Navigator initialRouteName={routeName} screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Explore" component={HomeScreen} />
          <Stack.Screen name="Spots" component={SpotsScreen} />
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen
            name="ProviderProfile"
            component={ProviderProfileScreen}
            initialParams={{ providerId: 'pro-1' }}
          />
        </Stack.Navigator>
      </SearchProvider>
    );
  }
  return renderScreen(SearchNavigator, { queries: { listListings: LISTINGS, ...queries }, ...options });
}

export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

export function listProviderNames() {
  return listTexts(/^(Salma H\.|North Lagoon|Jonas Keller)$/);
}

export function listSubscriptionParams(api, queryName) {
  return api.subscribe.mock.calls.filter(([name]) => name === queryName).map(([, params]) => params);
}
