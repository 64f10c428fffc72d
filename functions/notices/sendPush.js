import * as logger from 'firebase-functions/logger';

/** Sends at most once and never rejects: Firestore holds the content, and a retried trigger could push twice. */
export async function sendPush({ pushService }, { userId, title, body, data }) {
  try {
    await pushService.send(userId, title, body, data);
  } catch (error) {
    logger.error(`push of kind "${data.kind}" to user "${userId}" failed`, error);
  }
}
