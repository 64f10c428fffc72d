import { buildSlots } from '../../functions/calendar/buildSlots.js';
import { addToRating } from '../../functions/domain/ratings.js';
import { expandSlotPattern } from '../../functions/domain/slotPattern.js';
import { updateListings } from '../../functions/listings/updateListings.js';
import { buildDemoOffers } from './demoOffers.js';
import { DEMO_PROVIDERS } from './demoProviders.js';
import { buildDemoReviews } from './demoReviews.js';
import { seedVerification } from './seedVerification.js';

const CALENDAR_DAYS = 28;

async function writeSupply({ db, now, getDate }, provider, providerIndex) {
  const { uid, name, type, bio, spots, languages, instructorCount, awayDays } = provider;
  const batch = db.batch();
  const addDocument = (collectionName, { id, ...fields }) => batch.create(db.doc(`${collectionName}/${id}`), fields);

  const reviews = buildDemoReviews(provider, { providerIndex, now });
  for (const review of reviews) addDocument('reviews', review);

  const rating = reviews.reduce((total, { stars }) => addToRating(total, stars), { ratingSum: 0, ratingCount: 0 });
  const [awayFrom, awayUntil] = awayDays?.map(getDate) ?? [null, null];
  const profile = { displayName: name, type, bio, spots, languages, instructorCount, awayFrom, awayUntil, ...rating };
  batch.update(db.doc(`providers/${uid}`), profile);

  for (const { isoWeekdays, startTimes, ...offer } of buildDemoOffers(provider)) {
    const pattern = { fromDate: getDate(0), toDate: getDate(CALENDAR_DAYS), isoWeekdays, startTimes };
    const { occurrences } = expandSlotPattern({ pattern, provider: profile, now });
    const slots = provider.status === 'verified' ? buildSlots({ offer, occurrences, capacity: offer.maxRiders }) : [];
    addDocument('offers', offer);
    for (const slot of slots) addDocument('slots', slot);
  }
  await batch.commit();
}

export async function seedProviders(context) {
  for (const [providerIndex, provider] of DEMO_PROVIDERS.entries()) {
    await writeSupply(context, provider, providerIndex);
    await seedVerification(context, provider);
    // The emulator queues triggers behind the seed, so search would otherwise be empty when the seed returns.
    await updateListings(context, { providerId: provider.uid });
  }
}
