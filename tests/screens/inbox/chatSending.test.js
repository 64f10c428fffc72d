import { act, screen } from '@testing-library/react-native';

import { pressControl, typeText } from '../../support/userActions';
import { buildMessage } from './fixtures';
import { renderChat } from './renderChat';

// FlatList renders in batches on a timer, which would otherwise fire outside act().
jest.useFakeTimers();

async function sendMessage(text) {
  await typeText('Write a message', text);
  await pressControl('Send');
}

async function renderFailedMessage(reason = 'offline') {
  const { api, device } = await renderChat();
  api.sendMessage.mockRejectedValueOnce({ reason });
  await sendMessage('60 kg');
  const [{ messageId }] = api.sendMessage.mock.lastCall;
  return { api, device, storedMessage: buildMessage({ id: messageId, senderId: 'rider-1', text: '60 kg' }) };
}

function restartApp({ fileStorage }) {
  screen.unmount();
  return renderChat({}, { device: { fileStorage } });
}

test('sends the trimmed text', async () => {
  const { api } = await renderChat({}, { device: { createId: () => 'message-2' } });

  await sendMessage('  60 kg\n');

  expect(api.sendMessage.mock.calls).toEqual([[{ messageId: 'message-2', bookingId: 'booking-1', text: '60 kg' }]]);
});

test('moves the draft into the list while it is being sent', async () => {
  const { api } = await renderChat();
  api.sendMessage.mockReturnValue(new Promise(() => {}));

  await sendMessage('60 kg');

  expect(screen.getByLabelText('You, Sending…: 60 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});

test.each([
  ['rider', 'How is the wind?'],
  ['pro', 'The wind looks good'],
])('a %s can fill the draft with the quick reply "%s"', async (role, reply) => {
  await renderChat({}, { role });

  await pressControl(reply);

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(reply);
});

test.each([
  ['for blank text', ' \n', false],
  ['offline', '60 kg', true],
])('disables Send %s', async (_, text, isOffline) => {
  await renderChat({}, { isOffline });

  await typeText('Write a message', text);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('refuses 2,001 characters and names the limit', async () => {
  const { api } = await renderChat();

  await sendMessage('a'.repeat(2001));

  expect(screen.getByText('Use at most 2,000 characters.')).toBeOnTheScreen();
  expect(api.sendMessage).not.toHaveBeenCalled();
});

test('a sent message does not return as unsent after a restart', async () => {
  const { device } = await renderChat();
  await sendMessage('60 kg');

  await restartApp(device);

  expect(screen.queryByText('60 kg')).toBeNull();
});

describe('a failed message', () => {
  test('stays in the list', async () => {
    await renderFailedMessage();
    expect(screen.getByLabelText('You, Not sent: 60 kg')).toBeOnTheScreen();
  });

  test('is retried with the same messageId', async () => {
    const { api, storedMessage } = await renderFailedMessage();

    await pressControl('Try again');

    expect(api.sendMessage).toHaveBeenNthCalledWith(2, {
      messageId: storedMessage.id,
      bookingId: 'booking-1',
      text: '60 kg',
    });
  });

  test('is shown once, as sent, if the server stored it after all', async () => {
    const { api, storedMessage } = await renderFailedMessage();

    act(() => api.emitQueryResult('listMessages', [storedMessage]));

    expect(screen.getByLabelText(/60 kg/)).toHaveAccessibleName('You, 10:00: 60 kg');
  });

  test('returns after a restart', async () => {
    const { device } = await renderFailedMessage();

    await restartApp(device);

    expect(screen.getByLabelText('You, Not sent: 60 kg')).toBeOnTheScreen();
  });

  test('does not return after a restart if the server stored it', async () => {
    const { api, device, storedMessage } = await renderFailedMessage();
    act(() => api.emitQueryResult('listMessages', [storedMessage]));

    await restartApp(device);

    expect(screen.queryByText('60 kg')).toBeNull();
  });

  test('can be removed', async () => {
    await renderFailedMessage();

    await pressControl('Remove');

    expect(screen.queryByText('60 kg')).toBeNull();
  });

  test('says so if the rules refused it', async () => {
    await renderFailedMessage('not_allowed');
    expect(screen.getByText('This chat is not accepting your messages right now.')).toBeOnTheScreen();
  });
});
