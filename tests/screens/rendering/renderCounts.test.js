import { fireEvent, screen } from '@testing-library/react-native';

import { ChatListScreen } from '../../../app/chat/ChatListScreen';
import { PaymentScreen } from '../../../app/payment/PaymentScreen';
import { renderScreen } from '../../support/renderScreen';
import { pressControl, typeText } from '../../support/userActions';
import { buildHold } from '../checkout/fixtures';
import { buildMessage, buildThread } from '../inbox/fixtures';
import { renderChat } from '../inbox/renderChat';
import { renderSearch } from '../search/renderSearch';
import { setUpTextProfiler } from './setUpTextProfiler';

const listRenderedTexts = setUpTextProfiler();

/** Like a Firestore snapshot, each call returns new objects. */
function buildMessages(...numbers) {
  return numbers.map((number) => buildMessage({ id: `message-${number}`, text: `Message ${number}` }));
}

function buildThreads(...names) {
  return names.map((name) => buildThread({ id: name, bookingId: name, counterpartName: name }));
}

async function listRenderedMessages(runAction) {
  return (await listRenderedTexts(runAction)).filter((text) => /^Message \d$/.test(text));
}

describe('in a chat', () => {
  test('the first snapshot renders every message', async () => {
    const { api } = await renderChat({ listMessages: undefined });

    const messages = await listRenderedMessages(() => api.emitQueryResult('listMessages', buildMessages(3, 2, 1)));

    expect(messages).toEqual(['Message 3', 'Message 2', 'Message 1']);
  });

  test('typing renders no message', async () => {
    await renderChat({ listMessages: buildMessages(3, 2, 1) });

    const messages = await listRenderedMessages(() =>
      fireEvent.changeText(screen.getByLabelText('Write a message'), 'Hello'),
    );

    expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
    expect(messages).toEqual([]);
  });

  test('a received message renders only itself', async () => {
    const { api } = await renderChat({ listMessages: buildMessages(3, 2, 1) });

    const messages = await listRenderedMessages(() => api.emitQueryResult('listMessages', buildMessages(4, 3, 2, 1)));

    expect(messages).toEqual(['Message 4']);
  });

  test('a sent message renders only itself', async () => {
    await renderChat({ listMessages: buildMessages(3, 2, 1) });
    await typeText('Write a message', 'Message 4');

    const messages = await listRenderedMessages(() => fireEvent.press(screen.getByRole('button', { name: 'Send' })));

    expect(new Set(messages)).toEqual(new Set(['Message 4']));
  });
});

test('a new message renders only its own row of the chat list', async () => {
  const { api } = await renderScreen(ChatListScreen, { queries: { listChatThreads: buildThreads('Salma', 'Karim') } });
  const [salmaThread, karimThread] = buildThreads('Salma', 'Karim');
  const lastMessage = { id: 'message-2', senderId: 'pro-2', text: 'The wind is up.' };

  const texts = await listRenderedTexts(() =>
    api.emitQueryResult('listChatThreads', [{ ...karimThread, lastMessage, unreadCount: 1 }, salmaThread]),
  );

  expect(texts).toContain('Karim');
  expect(texts).not.toContain('Salma');
});

test('a tick of the hold countdown renders only its banner', async () => {
  const { clock } = await renderScreen(PaymentScreen, {
    params: { bookingId: 'booking-1' },
    queries: { getBooking: buildHold(), listPayments: [] },
  });
  clock.getNow = () => new Date('2027-03-10T08:00:01Z');

  const texts = await listRenderedTexts(() => jest.advanceTimersByTime(1000));

  expect(texts).toEqual(['We are holding your places', '09:59']);
});

test('typing a price filter updates the result count and renders no result card', async () => {
  await renderSearch('Results');
  await pressControl('Price');

  const texts = await listRenderedTexts(() => fireEvent.changeText(screen.getByLabelText('Maximum (EGP)'), '2500'));

  expect(texts).toContain('Show 1 coach');
  expect(texts).not.toContain('North Lagoon');
});
