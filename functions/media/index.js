import { ROLES } from '../domain/catalog.js';
import { removeImageSchema } from '../domain/schemas/verification.js';
import { removeImage } from './removeImage.js';
import { uploadMedia } from './uploadMedia.js';

export function defineMediaFunctions({ defineCallable, defineEndpoint }) {
  return {
    removeImage: defineCallable(ROLES, removeImageSchema, removeImage),
    // Each request holds its whole body in memory, so the default of 80 concurrent requests in 256 MiB does not fit.
    uploadMedia: defineEndpoint(uploadMedia, { memory: '512MiB', concurrency: 8 }),
  };
}
