import { deliverMessage } from './deliverMessage.js';

export function defineChatFunctions({ defineCreateTrigger }) {
  return {
    deliverMessage: defineCreateTrigger('messages/{messageId}', deliverMessage),
  };
}
