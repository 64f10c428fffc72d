import { subHours } from 'date-fns/subHours';

import { writeSpots } from '../../functions/listings/writeSpots.js';
import { readDocuments } from '../../functions/runtime/documents.js';
import { clearEmulators } from './clearEmulators.js';
import { createSeedContext } from './createSeedContext.js';
import { LENA } from './demoAccounts.js';
import { seedAccounts } from './seedAccounts.js';
import { seedBookings } from './seedBookings.js';
import { seedChats } from './seedChats.js';
import { seedProviders } from './seedProviders.js';
import { seedReports } from './seedReports.js';

const UNREAD_NOTICE_HOURS = 24;

function joinWaitlist({ db, now }, { providerId, riderId }) {
  const entry = { providerId, riderId, createdAt: subHours(now, 40), notifiedAt: null };
  return db.doc(`waitlist/${providerId}_${riderId}`).create(entry);
}

async function markOldNoticesRead({ db, now }) {
  const notices = await db.collection('notices').where('createdAt', '<', subHours(now, UNREAD_NOTICE_HOURS)).get();
  const batch = db.batch();
  for (const { ref } of notices.docs) batch.update(ref, { read: true });
  await batch.commit();
}

async function readDocumentIdsByKind({ db }, providerId) {
  const documents = await readDocuments(db.collection('documents').where('providerId', '==', providerId));
  return Object.fromEntries(documents.map(({ kind, id }) => [kind, id]));
}

/** Replaces everything in the emulators with demo data relative to the clock, and returns the ids that it generated. */
export async function seedDemoData(dependencies) {
  const context = createSeedContext(dependencies);
  await clearEmulators(context);
  await writeSpots(context);
  await seedAccounts(context);
  await seedProviders(context);

  const bookingIds = await seedBookings(context);
  await seedChats(context, bookingIds);
  const reportIds = await seedReports(context, bookingIds);
  await joinWaitlist(context, { providerId: 'away-pro', riderId: LENA.uid });

  context.setHoursAgo(0);
  await context.runJob('sendReminders');
  await markOldNoticesRead(context);
  return { bookingIds, reportIds, pendingDocumentIds: await readDocumentIdsByKind(context, 'pending-pro') };
}
