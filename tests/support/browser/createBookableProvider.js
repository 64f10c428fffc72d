import { ISO_WEEKDAYS } from '../../../functions/domain/catalog.js';
import { createOffer } from '../factories.js';
import { SESSION_DATE } from './fixtures.js';

/**
 * Lists Salma H. at Dahab with "First flights" for 3,000 EGP, at 10:00 and 14:00 on SESSION_DATE. `overrides` is
 * `{ provider, offer }`.
 */
export async function createBookableProvider(backend, overrides = {}) {
  const provider = await backend.createProvider(overrides.provider);
  const offer = await createOffer(backend, provider, overrides.offer);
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
