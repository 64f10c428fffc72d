import { ServiceError } from '../ServiceError';
import { convertFirebaseError } from './convertFirebaseError';

/** Returns `uploadMedia({ kind, file, onProgress })`, which resolves to `{ documentId }` or `{ url }`. */
export function createMediaUploader({ auth, functionsUrl, uploadFile, connection }) {
  return async function uploadMedia({ kind, file, onProgress }) {
    const idToken = await connection.awaitRequest(auth.currentUser.getIdToken());
    const { status, body } = await uploadFile({
      url: `${functionsUrl}/uploadMedia?kind=${kind}`,
      headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/octet-stream' },
      file,
      onProgress,
    });
    if (status === 200) return JSON.parse(body);
    if (status >= 500) throw new ServiceError('unknown', `uploadMedia answered with status ${status}`);
    throw convertFirebaseError(JSON.parse(body).error);
  };
}
