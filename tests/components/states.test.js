import { fireEvent, screen } from '@testing-library/react-native';

import { AsyncContent, AsyncList, ErrorBoundary, Text } from '../../components';
import { renderComponent } from './renderComponent';

const SPOTS = [{ id: 'dahab', name: 'Dahab' }];

function renderList(state) {
  return renderComponent(
    <AsyncList state={state} empty={<Text>No spots</Text>} renderItem={({ item }) => <Text>{item.name}</Text>} />,
  );
}

afterEach(() => jest.restoreAllMocks());

test('a loading AsyncList shows a skeleton and not its empty state', async () => {
  await renderList({ status: 'loading' });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('No spots')).toBeNull();
});

test('a ready AsyncList without rows shows its empty state', async () => {
  await renderList({ status: 'ready', data: [] });

  expect(screen.getByText('No spots')).toBeOnTheScreen();
});

test('an offline AsyncList names the missing connection', async () => {
  await renderList({ status: 'offline' });

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('Try again on a failed AsyncList calls refresh', async () => {
  const refresh = jest.fn();
  await renderList({ status: 'error', error: { reason: 'unknown' }, refresh });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refresh).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 1],
  [false, 0],
])('the end of an AsyncList with hasMore %s loads %i more pages', async (hasMore, expectedCallCount) => {
  const loadMore = jest.fn();
  await renderList({ status: 'ready', data: SPOTS, hasMore, loadMore });

  fireEvent(screen.getByText('Dahab'), 'endReached');

  expect(loadMore).toHaveBeenCalledTimes(expectedCallCount);
});

test('AsyncContent shows its empty node when data is null', async () => {
  await renderComponent(
    <AsyncContent state={{ status: 'ready', data: null }} empty={<Text>Not found</Text>}>
      {(spot) => <Text>{spot.name}</Text>}
    </AsyncContent>,
  );

  expect(screen.getByText('Not found')).toBeOnTheScreen();
});

test('an ErrorBoundary renders its children again after Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FailingChild() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  await renderComponent(
    <ErrorBoundary>
      <FailingChild />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
