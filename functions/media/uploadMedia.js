import * as logger from 'firebase-functions/logger';

import { ROLES } from '../domain/catalog.js';
import { uploadMediaSchema } from '../domain/schemas/verification.js';
import { authorizeCaller } from '../runtime/authorizeCaller.js';
import { parseInput } from '../runtime/parseInput.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { storeMedia } from './storeMedia.js';

/** The refusals that have a more specific HTTP status than a callable's. */
const HTTP_STATUSES = {
  file_too_large: 413,
  file_type_unsupported: 415,
  too_many_uploads: 429,
  upload_failed: 500,
  service_not_configured: 503,
};

async function verifyBearerToken({ auth }, authorization = '') {
  try {
    const token = await auth.verifyIdToken(authorization.replace(/^Bearer /i, ''));
    return { uid: token.uid, token };
  } catch (error) {
    throw new RefusalError('sign_in_required', `the Authorization header has no valid ID token (${error.code})`);
  }
}

async function handleUpload(dependencies, { method, headers, query, rawBody }) {
  if (method !== 'POST') throw new RefusalError('invalid_input', `method "${method}" is not POST`);

  const auth = await verifyBearerToken(dependencies, headers.authorization);
  const { kind } = parseInput(uploadMediaSchema, { kind: query.kind });
  const caller = await authorizeCaller(dependencies, auth, kind === 'photo' ? ROLES : ['pro']);
  return storeMedia(dependencies, { kind, bytes: rawBody }, caller);
}

function convertToRefusal(error) {
  if (error instanceof RefusalError) return error;
  logger.error('uploadMedia failed', error);
  return new RefusalError('upload_failed', 'the file could not be stored');
}

/** `POST uploadMedia?kind=...` with the file as the raw body. An error has the same JSON shape as a callable's. */
export async function uploadMedia(dependencies, request, response) {
  try {
    response.json(await handleUpload(dependencies, request));
  } catch (error) {
    const refusal = convertToRefusal(error);
    response.status(HTTP_STATUSES[refusal.details.reason] ?? refusal.httpErrorCode.status).json({ error: refusal });
  }
}
