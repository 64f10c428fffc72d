import { uploadMedia } from './uploadMedia.js';

export function defineMediaFunctions({ defineEndpoint }) {
  // Each request holds its whole body in memory, so the default of 80 concurrent requests in 256 MiB does not fit.
  return { uploadMedia: defineEndpoint(uploadMedia, { memory: '512MiB', concurrency: 8 }) };
}
