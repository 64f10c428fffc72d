import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildBooking, buildUser, NOW } from '../../support/builders';
import { pressControl } from '../../support/userActions';
import { buildMessage, buildThread } from './fixtures';
import { renderChat } from './renderChat';

// FlatList renders in batches on a timer, which would otherwise fire outside act().
jest.useFakeTimers();

describe('states', () => {
  test('shows a skeleton while the messages load', async () => {
    await renderChat({ listMessages: undefined });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test.each([
    ['no messages', { listMessages: [] }, 'Say hello'],
    ['a failed load', { listMessages: { reason: 'unknown' } }, 'We could not load this'],
    ["another user's booking", { getBooking: { reason: 'not_allowed' } }, 'Go back'],
  ])('has a state for %s', async (_, queries, text) => {
    await renderChat(queries);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('separates the messages by their date in Cairo', async () => {
    const instants = ['2027-03-10T07:00:00Z', '2027-03-09T22:30:00Z', '2027-03-09T21:30:00Z', '2026-03-01T08:00:00Z'];
    await renderChat({ listMessages: instants.map((id) => buildMessage({ id, sentAt: new Date(id) })) });

    const labels = screen.getAllByText(/^(Today|Yesterday|1 Mar 2026|\d\d:\d\d)$/).map(({ props }) => props.children);

    expect(labels).toEqual(['09:00', 'Today', '00:30', 'Yesterday', '23:30', '1 Mar 2026', '10:00']);
  });
});

describe.each([
  ['Chats close 7 days after the session.', { getBooking: buildBooking({ start: new Date('2027-03-03T05:59:00Z') }) }],
  [
    'The other person has deleted their account.',
    { getBooking: buildBooking({ providerId: null, providerName: null }) },
  ],
  ['A chat opens once the booking is confirmed.', { getBooking: buildBooking({ status: 'held', chatClosesAt: null }) }],
  ['You blocked Salma H., so neither of you can send messages.', { getUser: buildUser({ blockedUserIds: ['pro-1'] }) }],
])('a chat closed with "%s"', (reason, queries) => {
  test('shows the reason instead of the composer', async () => {
    await renderChat(queries);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });

  test('stays readable', async () => {
    await renderChat(queries);
    expect(screen.getByText('What do you weigh?')).toBeOnTheScreen();
  });
});

describe('read marks', () => {
  const initialAppState = AppState.currentState;
  afterEach(() => {
    AppState.currentState = initialAppState;
  });

  test('marks the thread read when its unread count increases', async () => {
    const { api } = await renderChat({ getChatThread: buildThread({ readUntil: NOW }) });

    act(() => api.emitQueryResult('getChatThread', buildThread({ readUntil: NOW, unreadCount: 1 })));

    expect(api.markThreadRead.mock.calls).toEqual([['rider-1_booking-1', NOW]]);
  });

  test('marks a message read that the server has not counted yet', async () => {
    const { api } = await renderChat({ listMessages: [], getChatThread: buildThread({ lastMessage: null }) });

    act(() => api.emitQueryResult('listMessages', [buildMessage({ sentAt: NOW })]));

    expect(api.markThreadRead.mock.calls).toEqual([['rider-1_booking-1', NOW]]);
  });

  test('leaves the thread unread while the app is in the background', async () => {
    AppState.currentState = 'background';
    const { api } = await renderChat({ getChatThread: buildThread({ unreadCount: 1 }) });
    expect(api.markThreadRead).not.toHaveBeenCalled();
  });
});

test.each([
  [{ kind: 'message', bookingId: 'booking-1' }, true],
  [{ kind: 'message', bookingId: 'booking-2' }, false],
  [{ kind: 'cancelled_for_weather', bookingId: 'booking-1' }, false],
])('an open chat mutes the notification %j: %s', async (data, isExpectedMuted) => {
  const { device } = await renderChat();
  const [isMuted] = device.push.muteNotifications.mock.lastCall;

  expect(isMuted(data)).toBe(isExpectedMuted);
});

describe('header and menu', () => {
  test('the header opens the booking', async () => {
    const { onNavigate } = await renderChat();

    await pressControl(/First flights/);

    expect(onNavigate).toHaveBeenCalledWith('BookingDetail', { bookingId: 'booking-1' });
  });

  test('a professional blocks the rider after confirming', async () => {
    const { api } = await renderChat({}, { role: 'pro' });

    await pressControl('More options');
    await pressControl('Block');
    await pressControl('Block');

    expect(api.blockUser).toHaveBeenCalledWith('rider-1');
  });

  test('a blocked chat offers to unblock', async () => {
    const { api } = await renderChat({ getUser: buildUser({ blockedUserIds: ['pro-1'] }) });

    await pressControl('Unblock');
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Unblock' })[0]));

    expect(api.unblockUser).toHaveBeenCalledWith('pro-1');
  });
});

describe('reporting', () => {
  async function sendSpamReport() {
    await pressControl('Spam or a scam', 'radio');
    await pressControl('Send report');
  }

  test.each(['longPress', 'accessibilityAction'])('%s on a received message reports it', async (eventName) => {
    const { api } = await renderChat({ listMessages: [buildMessage({ id: 'message-2', text: 'Hi' }), buildMessage()] });

    await act(async () => fireEvent(screen.getByText('What do you weigh?'), eventName));
    await sendSpamReport();

    expect(api.callFunction).toHaveBeenCalledWith('createReport', expect.objectContaining({ targetId: 'message-1' }));
  });

  test.each([
    ['Report their last message', { targetType: 'message', targetId: 'message-1' }],
    ['Report profile', { targetType: 'provider', targetId: 'pro-1' }],
  ])('the menu option "%s" reports %j', async (optionLabel, target) => {
    const { api } = await renderChat({
      listMessages: [buildMessage({ id: 'own', senderId: 'rider-1' }), buildMessage()],
    });

    await pressControl('More options');
    await pressControl(optionLabel);
    await sendSpamReport();

    expect(api.callFunction).toHaveBeenCalledWith('createReport', expect.objectContaining(target));
  });
});
