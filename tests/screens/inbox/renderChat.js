import { ChatScreen } from '../../../app/chat/ChatScreen';
import { buildBooking, buildProvider } from '../../support/builders';
import { renderScreen } from '../../support/renderScreen';
import { buildMessage, buildThread } from './fixtures';

export function renderChat(queries, options) {
  return renderScreen(ChatScreen, {
    params: { bookingId: 'booking-1' },
    queries: {
      getBooking: buildBooking(),
      getProvider: buildProvider(),
      getChatThread: buildThread(),
      listMessages: [buildMessage()],
      ...queries,
    },
    ...options,
  });
}
