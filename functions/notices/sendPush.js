import * as logger from 'firebase-functions/logger';

// Apple's and Google's push services refuse a payload over 4 KB, which a long chat message exceeds in UTF-8.
const MAX_BODY_LENGTH = 500;

function truncateBody(body) {
  const characters = [...body];
  return characters.length > MAX_BODY_LENGTH ? `${characters.slice(0, MAX_BODY_LENGTH).join('')}…` : body;
}

/** Never rejects: Firestore holds the content, and a retried trigger could push twice. */
export async function sendPush({ pushService }, { userId, title, body, data }) {
  try {
    await pushService.send(userId, title, truncateBody(body), data);
  } catch (error) {
    logger.error(`push of kind "${data.kind}" to user "${userId}" failed`, error);
  }
}
