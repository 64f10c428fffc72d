import { getCoastDate } from '../domain/coastTime.js';
import { isCertificateExpired } from '../domain/verification.js';
import { addNotice } from '../notices/addNotice.js';
import { readDocument } from '../runtime/documents.js';
import { forEachDocument } from '../runtime/forEachDocument.js';
import { recordDecision } from './recordDecision.js';

function sendExpiryReminder(dependencies, { id: providerId, certificateReminderOn }) {
  const { db, clock } = dependencies;
  return db.runTransaction(async (transaction) => {
    const providerReference = db.doc(`providers/${providerId}`);
    const provider = await readDocument(providerReference, transaction);
    if (provider?.certificateReminderOn !== certificateReminderOn) return;

    const { verificationStatus, certificate } = provider;
    transaction.update(providerReference, { certificateReminderOn: null });
    if (verificationStatus !== 'verified' || isCertificateExpired({ certificate, now: clock.getNow() })) return;

    const notice = { userId: providerId, kind: 'certificate_expiring', values: certificate, providerId };
    addNotice(dependencies, transaction, notice);
  });
}

function removeExpiredTick(dependencies, { id: providerId }) {
  const { db, clock } = dependencies;
  return db.runTransaction(async (transaction) => {
    const providerReference = db.doc(`providers/${providerId}`);
    const provider = await readDocument(providerReference, transaction);
    if (!provider?.ticked || !isCertificateExpired({ certificate: provider.certificate, now: clock.getNow() })) return;

    transaction.update(providerReference, { ticked: false });
    recordDecision(dependencies, transaction, { providerId, action: 'certificate_expired' });
  });
}

/** Processing a provider takes them out of each query, so an idle run reads no documents. */
export async function expireCertificates(dependencies) {
  const providers = dependencies.db.collection('providers');
  const today = getCoastDate(dependencies.clock.getNow());

  const reminders = await forEachDocument(providers.where('certificateReminderOn', '<=', today), (provider) =>
    sendExpiryReminder(dependencies, provider),
  );
  const expiries = await forEachDocument(
    providers.where('ticked', '==', true).where('certificate.expiresOn', '<', today),
    (provider) => removeExpiredTick(dependencies, provider),
  );
  return { failureCount: reminders.failureCount + expiries.failureCount };
}
