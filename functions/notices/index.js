import { ROLES } from '../domain/catalog.js';
import { registerPushTokenSchema, unregisterPushTokenSchema } from '../domain/schemas/push.js';
import { notifyWaitlist } from './notifyWaitlist.js';
import { registerPushToken, unregisterPushToken } from './pushTokens.js';
import { sendNoticePush } from './sendNoticePush.js';

export function defineNoticeFunctions({ defineCallable, defineCreateTrigger, defineJob }) {
  return {
    notifyWaitlist: defineJob('every 5 minutes', notifyWaitlist),
    registerPushToken: defineCallable(ROLES, registerPushTokenSchema, registerPushToken),
    sendNoticePush: defineCreateTrigger('notices/{noticeId}', sendNoticePush),
    unregisterPushToken: defineCallable(ROLES, unregisterPushTokenSchema, unregisterPushToken),
  };
}
