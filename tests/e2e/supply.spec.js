import { expect } from '@playwright/test';

import { createSampleCertificate } from '../../dev/seed/documents/createSampleCertificate.js';
import { createSampleId } from '../../dev/seed/documents/createSampleId.js';
import { addDaysToDate } from '../../functions/domain/coastTime.js';
import { SESSION_DATE, test, TODAY } from '../support/browser/fixtures.js';
import { bookSession, getQrCode, searchSpot, signIn, signUp } from '../support/browser/userActions.js';
import { createLogin } from '../support/emulators/createLogin.js';
import { createVerifier } from '../support/factories.js';

const PROVIDER_NAME = 'Omar Farouk';
const CERTIFICATE = { name: PROVIDER_NAME, issuer: 'IKO', number: '482913', expiresOn: addDaysToDate(TODAY, 365) };

const CERTIFICATE_PDF = {
  sourceLabel: 'Choose a PDF or file',
  file: { name: 'certificate.pdf', mimeType: 'application/pdf', buffer: createSampleCertificate(CERTIFICATE) },
};
const ID_PHOTO = {
  sourceLabel: 'Take a photo',
  file: { name: 'id.png', mimeType: 'image/png', buffer: createSampleId(PROVIDER_NAME) },
};

async function uploadDocument(pro, buttonLabel, { sourceLabel, file }) {
  await pro.tapControl(buttonLabel);
  const [fileChooser] = await Promise.all([pro.page.waitForEvent('filechooser'), pro.tapControl(sourceLabel)]);
  await fileChooser.setFiles(file);
}

test('a new professional is verified on resubmission and booked, and a later rejection keeps the booking', async ({
  backend,
  openPhone,
}) => {
  const { id: verifierId } = await createVerifier(backend);
  const [pro, verifier, rider] = await Promise.all([openPhone(), openPhone(), openPhone()]);
  await signIn(verifier, await createLogin(backend.auth, { uid: verifierId, role: 'verifier' }));

  await test.step('the professional signs up and completes the profile', async () => {
    await signUp(pro, { role: 'pro', name: PROVIDER_NAME });
    await pro.tapControl(/Complete your profile/);
    await pro.tapControl('Dahab', 'checkbox');
    await pro.tapControl('German', 'checkbox');
    await pro.tapControl('Save profile');
    await expect(pro.getText('1 of 4 done')).toBeVisible();
  });

  await test.step('the professional submits a PDF and a photo', async () => {
    await pro.tapControl(/Get verified/);
    await uploadDocument(pro, 'Upload certificate', CERTIFICATE_PDF);
    await expect(pro.getControl('Replace certificate')).toBeVisible();
    await uploadDocument(pro, 'Upload ID', ID_PHOTO);
    await pro.tapControl('Submit for review');
    await expect(pro.getText('We are checking your documents')).toBeVisible();
  });

  await test.step('the verifier rejects the certificate with a reason', async () => {
    await verifier.tapControl(/Omar Farouk/);
    await verifier.tapControl('Certificate, In review', 'tab');
    await verifier.tapControl('Reject');
    await verifier.fillField('Reason', 'The number is unreadable.');
    await verifier.tapControl('Reject document');
    await expect(pro.getText('We could not verify you')).toBeVisible();
    await expect(pro.getText('The number is unreadable.')).toBeVisible();
  });

  await test.step('the professional resubmits', async () => {
    await uploadDocument(pro, 'Replace certificate', CERTIFICATE_PDF);
    await pro.tapControl('Submit again');
    await expect(pro.getText('We are checking your documents')).toBeVisible();
  });

  await test.step('a rider does not find the pending professional', async () => {
    await signUp(rider, { role: 'rider', name: 'Mia Sommer' });
    await searchSpot(rider, 'dahab');
    await expect(rider.getText('Nobody teaches at this spot yet.')).toBeVisible();
  });

  await test.step('the verifier approves both documents and grants the tick', async () => {
    await verifier.tapControl(/^Certificate.*In review$/, 'tab');
    await verifier.fillField('Issuer', CERTIFICATE.issuer);
    await verifier.fillField('Number', CERTIFICATE.number);
    await verifier.tapControl(/^Valid until/);
    await verifier.fillField('Valid until', CERTIFICATE.expiresOn);
    await verifier.tapControl('Done');
    await verifier.tapControl('Grant tick', 'switch');
    await verifier.tapControl('Approve');
    await expect(verifier.getControl(/^Certificate.*Approved$/, 'tab')).toBeVisible();
    await verifier.tapControl('Approve');
    await expect(pro.getText('You are verified')).toBeVisible();
    await expect(pro.getText('You have the blue tick')).toBeVisible();
  });

  await test.step('the professional publishes an offer', async () => {
    await pro.tapControl('Back');
    await pro.tapControl(/Create your first offer/);
    await pro.fillField('Title', 'Lagoon basics');
    await pro.fillField('Full price per rider (EGP)', '2,500');
    await pro.tapControl('Meeting point', 'group');
    await pro.tapControl('Save offer');
    await expect(pro.getText('3 of 4 done')).toBeVisible();
  });

  await test.step('the professional publishes two slots', async () => {
    await pro.tapControl(/Add your first sessions/);
    await pro.tapControl(pro.formatLongDate(SESSION_DATE));
    await pro.tapControl('Add sessions');
    for (const startTime of ['09:00', '13:00']) {
      await pro.tapControl('Add time');
      await pro.fillField('Start time', startTime);
      await pro.tapControl('Done');
    }
    await pro.tapControl('Add 2 sessions');
    await expect(pro.getText('2 sessions added.')).toBeVisible();
  });

  await test.step('the rider finds and books the offer', async () => {
    await expect(rider.getControl(/Omar Farouk/).getByLabel('Certificate checked')).toBeVisible();
    await bookSession(rider, { providerName: PROVIDER_NAME, date: SESSION_DATE, time: '13:00', depositEgp: 500 });
  });

  await test.step('rejecting the professional removes them from the open search results', async () => {
    await rider.tapControl('Back');
    await rider.tapControl('Explore', 'tab');
    await searchSpot(rider, 'dahab');
    await expect(rider.getControl(/Omar Farouk/)).toBeVisible();

    await verifier.tapControl('Reject professional');
    await verifier.fillField('Reason', 'The issuer withdrew this certificate.');
    await verifier.tapControl('Reject and remove from search');

    await expect(rider.getText('Nobody teaches at this spot yet.')).toBeVisible();
  });

  await test.step('the rider gets a notice and keeps the booking', async () => {
    await rider.tapControl('Back');
    await rider.tapControl(/^Notices, unread/, 'tab');
    await rider.tapControl(/Your coach is no longer verified/);
    await expect(getQrCode(rider)).toBeVisible();
    expect(await backend.listDocuments('bookings')).toMatchObject([
      { offerTitle: 'Lagoon basics', status: 'confirmed' },
    ]);
  });
});
