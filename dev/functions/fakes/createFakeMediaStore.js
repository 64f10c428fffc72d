import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { getFunctionsUrl } from '../../emulators.js';

const PRIVATE_URL_MINUTES = 5;

export function createFakeMediaStore(clock) {
  const filesByKey = new Map();
  const grantsByToken = new Map();

  function isAccessAllowed(fileKey, token) {
    const grant = grantsByToken.get(token);
    return fileKey.startsWith('public/') || (grant?.fileKey === fileKey && clock.getNow() <= grant.expiresAt);
  }

  return {
    async put(key, bytes, mime) {
      filesByKey.set(key, { bytes, mime });
      return key;
    },
    async getUrl(fileKey) {
      const query = new URLSearchParams({ fileKey });
      if (!fileKey.startsWith('public/')) {
        const token = randomUUID();
        grantsByToken.set(token, { fileKey, expiresAt: addMinutes(clock.getNow(), PRIVATE_URL_MINUTES) });
        query.set('token', token);
      }
      return `${getFunctionsUrl()}/serveFakeMedia?${query}`;
    },
    async deleteFile(fileKey) {
      filesByKey.delete(fileKey);
    },

    /** Returns `{ bytes, mime }` for the query parameters of a URL from `getUrl`, or undefined if it is not valid. */
    readFile: ({ fileKey = '', token }) => (isAccessAllowed(fileKey, token) ? filesByKey.get(fileKey) : undefined),
    listKeys: () => [...filesByKey.keys()],
  };
}
