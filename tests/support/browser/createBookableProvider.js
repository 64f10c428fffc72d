import { expect } from '@playwright/test';

import { ISO_WEEKDAYS } from '../../../functions/domain/catalog.js';
import { createOffer } from '../factories.js';
import { SESSION_DATE } from './fixtures.js';

/** The emulator can fail contending transactions with an error that is not retried, so each trigger must finish first. */
function waitForListing(backend, expectedFields) {
  return expect.poll(() => backend.listDocuments('listings')).toMatchObject([expectedFields]);
}

/**
 * Lists Salma H. at Dahab with "First flights" for 3,000 EGP, at 10:00 and 14:00 on SESSION_DATE. `overrides` is
 * `{ provider, offer }`.
 */
export async function createBookableProvider(backend, overrides = {}) {
  const provider = await backend.createProvider(overrides.provider);
  await waitForListing(backend, { providerId: provider.id });
  const offer = await createOffer(backend, provider, overrides.offer);
  await waitForListing(backend, { offers: { [offer.id]: expect.anything() } });
  await provider.callFunction('createSlots', {
    offerId: offer.id,
    fromDate: SESSION_DATE,
    toDate: SESSION_DATE,
    isoWeekdays: ISO_WEEKDAYS,
    startTimes: ['10:00', '14:00'],
    capacity: 4,
  });
  return provider;
}
