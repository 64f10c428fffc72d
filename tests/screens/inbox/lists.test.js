import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ChatListScreen } from '../../../app/chat/ChatListScreen';
import { useUnreadMessageCount } from '../../../app/chat/useUnreadMessageCount';
import { NOTICE_ICONS } from '../../../app/notices/noticeIcons';
import { NoticesScreen } from '../../../app/notices/NoticesScreen';
import { useUnreadNoticeCount } from '../../../app/notices/useUnreadNoticeCount';
import { ReportQueueScreen } from '../../../app/verifier/reports/ReportQueueScreen';
import { NOTICE_PARAMS } from '../../../functions/domain/notices';
import { renderScreen } from '../../support/renderScreen';
import { pressControl } from '../../support/userActions';
import { buildNotice, buildReport, buildThread } from './fixtures';

// FlatList renders in batches on a timer, which would otherwise fire outside act().
jest.useFakeTimers();

describe.each([
  {
    queryName: 'listChatThreads',
    ListScreen: ChatListScreen,
    item: buildThread(),
    itemText: 'Salma H.',
    itemRoute: ['Chat', { bookingId: 'booking-1' }],
    emptyTitle: 'No chats yet',
  },
  {
    queryName: 'listNotices',
    ListScreen: NoticesScreen,
    item: buildNotice({ kind: 'cancelled_for_weather' }),
    itemText: 'Cancelled for bad weather',
    itemRoute: ['SlotPicker', { providerId: 'pro-1', offerId: 'offer-1' }],
    emptyTitle: 'No notices yet',
  },
  {
    queryName: 'listReports',
    ListScreen: ReportQueueScreen,
    role: 'verifier',
    item: buildReport(),
    itemText: 'It happened twice.',
    itemRoute: ['ReportDetail', { reportId: 'report-1' }],
    emptyTitle: 'No open reports',
  },
])('the screen of $queryName', ({ queryName, ListScreen, role, item, itemText, itemRoute, emptyTitle }) => {
  const renderList = (stub, options) => renderScreen(ListScreen, { role, queries: { [queryName]: stub }, ...options });

  test('shows a skeleton while loading', async () => {
    await renderList(undefined);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test.each([
    ['no documents', [], emptyTitle],
    ['a failed load', { reason: 'unknown' }, /Something went wrong/],
    ['a denied load', { reason: 'not_allowed' }, /no longer available to you/],
  ])('has a state for %s', async (_, stub, text) => {
    await renderList(stub);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('says that there is no connection when offline without data', async () => {
    await renderList(undefined, { isOffline: true });
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('opens the pressed item', async () => {
    const { onNavigate } = await renderList([item]);

    fireEvent.press(screen.getByText(itemText));

    expect(onNavigate).toHaveBeenCalledWith(...itemRoute);
  });

  test('loads the next page at the end of the list', async () => {
    const { api } = await renderList(undefined);
    const loadMore = api.emitFullPage(queryName, [item]);

    fireEvent(screen.getByText(itemText), 'endReached');

    expect(loadMore).toHaveBeenCalledTimes(1);
  });
});

test.each([ChatListScreen, NoticesScreen])('%p asks a guest to sign in', async (ListScreen) => {
  const { onNavigate } = await renderScreen(ListScreen, { role: null });

  await pressControl('Sign in');

  expect(onNavigate).toHaveBeenCalledWith('Welcome', undefined);
});

describe('chat list', () => {
  const renderThread = (fields) =>
    renderScreen(ChatListScreen, { queries: { listChatThreads: [buildThread(fields)] } });

  test.each([
    ['What do you weigh?', {}],
    ['No messages yet', { lastMessage: null }],
    ['Deleted user', { counterpartName: null, offerTitle: null }],
    ['3', { unreadCount: 3 }],
    ['9+', { unreadCount: 10 }],
  ])('shows "%s" for a thread with %j', async (text, fields) => {
    await renderThread(fields);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("prefixes the user's own last message", async () => {
    await renderThread({ lastMessage: { senderId: 'rider-1', text: '60 kg' } });
    expect(screen.getByRole('button', { name: /You: 60 kg/ })).toHaveTextContent(/You:60 kg/);
  });

  test.each([
    ['rider', 'Find a coach', 'Explore'],
    ['pro', 'Open my calendar', 'Calendar'],
  ])('the empty state of a %s offers "%s"', async (role, label, tabName) => {
    const { onNavigate } = await renderScreen(ChatListScreen, { role, queries: { listChatThreads: [] } });

    await pressControl(label);

    expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: tabName });
  });
});

describe('notice list', () => {
  function renderNotice(fields, options) {
    const notices = [buildNotice(fields)];
    const queries = { listNotices: notices, listUnreadNotices: notices.filter(({ read }) => !read) };
    return renderScreen(NoticesScreen, { queries, ...options });
  }

  test('every notice kind has an icon', () => {
    expect(Object.keys(NOTICE_ICONS).sort()).toEqual(Object.keys(NOTICE_PARAMS).sort());
  });

  test('opening an unread notice marks it read', async () => {
    const { api } = await renderNotice();

    await pressControl(/^Unread/);

    expect(api.markNoticeRead).toHaveBeenCalledWith('notice-1');
  });

  test('opening a read notice writes nothing', async () => {
    const { api } = await renderNotice({ read: true });

    await pressControl(/Salma H\./);

    expect(api.markNoticeRead).not.toHaveBeenCalled();
  });

  test('shows a failure to mark all read', async () => {
    const { api } = await renderNotice();
    api.markAllNoticesRead.mockRejectedValue({ reason: 'offline' });

    await pressControl('Mark all read');

    expect(screen.getByText(/We could not reach Bahari/)).toBeOnTheScreen();
  });

  test('disables "Mark all read" offline', async () => {
    await renderNotice({}, { isOffline: true });
    expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
  });

  test('gives a professional a back button', async () => {
    await renderNotice({}, { role: 'pro' });
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});

test('the resolved reports show their outcome', async () => {
  const listReports = ({ status }) => (status === 'open' ? [] : [buildReport({ status, resolution: 'dismiss' })]);
  await renderScreen(ReportQueueScreen, { role: 'verifier', queries: { listReports } });

  await pressControl('Resolved', 'tab');

  expect(screen.getByText('Dismissed')).toBeOnTheScreen();
});

describe('unread counts', () => {
  function UnreadCounts() {
    return <Text>{`messages: ${useUnreadMessageCount()}, notices: ${useUnreadNoticeCount()}`}</Text>;
  }

  test.each([
    ['rider', 'messages: 5, notices: 1'],
    [null, 'messages: 0, notices: 0'],
  ])('role %s has %s', async (role, text) => {
    const listUnreadThreads = [buildThread({ unreadCount: 2 }), buildThread({ unreadCount: 3 })];
    await renderScreen(UnreadCounts, { role, queries: { listUnreadThreads, listUnreadNotices: [buildNotice()] } });
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
