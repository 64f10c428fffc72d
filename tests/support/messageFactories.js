import { randomUUID } from 'node:crypto';

import { createTriggerEvent } from './createTriggerEvent.js';

/** Writes a message as the app does. Calling its `deliverTrigger` runs the `deliverMessage` trigger. */
export async function createMessage(backend, { booking, sender, text, sentAt = backend.clock.getNow() }) {
  const fields = { id: randomUUID(), bookingId: booking.id, senderId: sender.id, text, sentAt };
  const message = await backend.writeDocument('messages', fields);
  const event = await createTriggerEvent(backend, `messages/${message.id}`);
  return { ...message, deliverTrigger: () => backend.functions.deliverMessage.run(event) };
}

export async function createDeliveredMessage(backend, options) {
  const message = await createMessage(backend, options);
  await message.deliverTrigger();
  return message;
}
