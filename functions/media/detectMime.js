import { fileTypeFromBuffer } from 'file-type';

import { DOCUMENT_KINDS } from '../domain/catalog.js';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES } from '../domain/limits.js';
import { RefusalError } from '../runtime/RefusalError.js';

const IMAGE_MIMES = ['image/jpeg', 'image/png', 'image/webp'];
const DOCUMENT_MIMES = [...IMAGE_MIMES, 'application/pdf'];

/** Returns the MIME type of `bytes`, or refuses them if they are not an acceptable file for `kind`. */
export async function detectMime({ bytes, kind }) {
  if (!bytes?.length) throw new RefusalError('file_empty', 'the request body is empty');
  if (bytes.length > MAX_UPLOAD_BYTES) {
    const message = `the request body has ${bytes.length} bytes, above the limit of ${MAX_UPLOAD_BYTES}`;
    throw new RefusalError('file_too_large', message, { limit: MAX_UPLOAD_MEGABYTES });
  }

  const allowedMimes = DOCUMENT_KINDS.includes(kind) ? DOCUMENT_MIMES : IMAGE_MIMES;
  const mime = (await fileTypeFromBuffer(bytes))?.mime ?? 'unknown';
  if (!allowedMimes.includes(mime)) {
    const message = `file type "${mime}" is not one of [${allowedMimes.join(', ')}] for kind "${kind}"`;
    throw new RefusalError('file_type_unsupported', message);
  }
  return mime;
}
