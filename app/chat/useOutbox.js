import { useCallback, useState } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';

/**
 * Holds the user's messages, newest first, until they appear in `storedMessages`. Each has a `status` ('sending', 'sent'
 * or 'failed'), and a failed one has a `failureReason`.
 */
export function useOutbox(bookingId, storedMessages = []) {
  const { api, clock, device } = useServices();
  const { uid } = useAuth();
  const [messages, setMessages] = useState([]);

  const unstoredMessages = messages.filter((message) => !storedMessages.some(({ id }) => id === message.id));
  if (unstoredMessages.length < messages.length) setMessages(unstoredMessages);

  const submitMessage = useCallback(
    async ({ id, text }) => {
      function updateMessage(changes) {
        setMessages((current) => current.map((message) => (message.id === id ? { ...message, ...changes } : message)));
      }

      updateMessage({ status: 'sending' });
      try {
        await api.sendMessage({ messageId: id, bookingId, text });
        updateMessage({ status: 'sent' });
      } catch (error) {
        updateMessage({ status: 'failed', failureReason: error.reason });
      }
    },
    [api, bookingId],
  );

  const discardMessage = useCallback((messageId) => {
    setMessages((current) => current.filter(({ id }) => id !== messageId));
  }, []);

  function sendText(text) {
    const message = { id: device.createId(), senderId: uid, text, sentAt: clock.getNow() };
    setMessages((current) => [message, ...current]);
    submitMessage(message);
  }

  return {
    messages,
    hasUnsentMessage: messages.some(({ status }) => status !== 'sent'),
    sendText,
    retryMessage: submitMessage,
    discardMessage,
  };
}
