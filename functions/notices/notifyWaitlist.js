import { getCoastDate } from '../domain/coastTime.js';
import { forEachDocument } from '../runtime/forEachDocument.js';
import { endAwayPeriod } from './endAwayPeriod.js';
import { notifyWaitingRiders } from './notifyWaitingRiders.js';

/** Finishes interrupted waiting lists, then ends each away period whose inclusive last date has passed on the coast. */
export async function notifyWaitlist(dependencies) {
  const { db, clock } = dependencies;
  const taskResult = await forEachDocument(db.collection('waitlistTasks'), ({ providerId }) =>
    notifyWaitingRiders(dependencies, providerId),
  );

  const returnedProviders = db.collection('providers').where('awayUntil', '<', getCoastDate(clock.getNow()));
  const providerResult = await forEachDocument(returnedProviders, ({ id, awayUntil }) =>
    // The provider may have set a new period since the query ran.
    endAwayPeriod(dependencies, id, (provider) => provider.awayUntil === awayUntil),
  );
  return { failureCount: taskResult.failureCount + providerResult.failureCount };
}
