import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES } from '../../functions/domain/limits';
import { ServiceError } from '../ServiceError';

const MAX_PHOTO_DIMENSION = 2048;

export const JPEG_QUALITY = 0.8;
export const PDF_SIGNATURE = '%PDF-';

export function assertNotEmpty({ name, size }) {
  if (size === 0) throw new ServiceError('file_empty', `file "${name}" has size 0`);
}

/** Returns the pickers' result for `file`, or throws if it exceeds the upload limit. */
export function createPickedResult(file) {
  if (file.size > MAX_UPLOAD_BYTES) {
    const message = `size (${file.size}) of file "${file.name}" exceeds MAX_UPLOAD_BYTES (${MAX_UPLOAD_BYTES})`;
    throw new ServiceError('file_too_large', message, { limit: MAX_UPLOAD_MEGABYTES });
  }
  return { status: 'picked', file };
}

export function createDecodingError(name, cause) {
  return new ServiceError('file_type_unsupported', `file "${name}" is not a decodable image: ${cause.message}`);
}

export function getDownsizedDimensions({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function getJpegName(name) {
  return `${name.replace(/\.[^.]*$/, '')}.jpg`;
}
