import { useCallback, useEffect, useState } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useCache } from '../../context/StoresContext';

function restoreMessages(unsentMessages, bookingId) {
  return unsentMessages
    .filter((message) => message.bookingId === bookingId)
    .map((message) => ({ ...message, status: 'failed' }));
}

/**
 * Holds the user's messages, newest first, until they appear in `storedMessages`. Each has a `status` ('sending', 'sent'
 * or 'failed'), and a failed one has a `failureReason`. The cache keeps a message until it is sent or discarded, so it
 * returns as failed after a restart.
 */
export function useOutbox(bookingId, storedMessages = []) {
  const { api, clock, device } = useServices();
  const { uid } = useAuth();
  const unsentMessages = useCache((cache) => cache.unsentMessages);
  const addUnsentMessage = useCache((cache) => cache.addUnsentMessage);
  const removeUnsentMessage = useCache((cache) => cache.removeUnsentMessage);
  const [messages, setMessages] = useState(() => restoreMessages(unsentMessages, bookingId));

  const isStored = (message) => storedMessages.some(({ id }) => id === message.id);
  if (messages.some(isStored)) setMessages(messages.filter((message) => !isStored(message)));

  // A message whose response was lost is stored although its request failed.
  const storedMessageId = unsentMessages.find(isStored)?.id;
  useEffect(() => {
    if (storedMessageId) removeUnsentMessage(storedMessageId);
  }, [removeUnsentMessage, storedMessageId]);

  const submitMessage = useCallback(
    async ({ id, text }) => {
      function updateMessage(changes) {
        setMessages((current) => current.map((message) => (message.id === id ? { ...message, ...changes } : message)));
      }

      updateMessage({ status: 'sending' });
      try {
        await api.sendMessage({ messageId: id, bookingId, text });
        removeUnsentMessage(id);
        updateMessage({ status: 'sent' });
      } catch (error) {
        updateMessage({ status: 'failed', failureReason: error.reason });
      }
    },
    [api, bookingId, removeUnsentMessage],
  );

  const discardMessage = useCallback(
    (messageId) => {
      removeUnsentMessage(messageId);
      setMessages((current) => current.filter(({ id }) => id !== messageId));
    },
    [removeUnsentMessage],
  );

  function sendText(text) {
    const message = { id: device.createId(), bookingId, senderId: uid, text, sentAt: clock.getNow() };
    addUnsentMessage(message);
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
