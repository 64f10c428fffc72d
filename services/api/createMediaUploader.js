import { ServiceError } from '../ServiceError';
import { convertFirebaseError } from './convertFirebaseError';

/** A crashed function, or a proxy in front of it, answers with plain text or HTML. */
function parseBody({ status, body }) {
  try {
    return JSON.parse(body);
  } catch {
    throw new ServiceError('unknown', `uploadMedia answered with status ${status} and a body that is not JSON`);
  }
}

/** Returns `uploadMedia({ kind, file, onProgress })`, which resolves to `{ documentId }` or `{ url }`. */
export function createMediaUploader({ auth, functionsUrl, uploadFile, connection }) {
  return async function uploadMedia({ kind, file, onProgress }) {
    const idToken = await connection.awaitRequest(auth.currentUser.getIdToken());
    const response = await uploadFile({
      url: `${functionsUrl}/uploadMedia?kind=${kind}`,
      headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/octet-stream' },
      file,
      onProgress,
    });
    const body = parseBody(response);
    if (response.status !== 200) throw convertFirebaseError(body.error);
    return body;
  };
}
