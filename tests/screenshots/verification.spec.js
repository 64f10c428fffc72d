import { createSampleCertificate } from '../../dev/seed/documents/createSampleCertificate.js';
import { LANGUAGES } from '../../functions/domain/catalog.js';
import { SPOT_CODES } from '../../functions/domain/spots.js';
import { PNG_BYTES } from '../functions/media/sampleFiles.js';
import { buildPendingProvider, buildRequiredDocuments } from '../screens/verification/fixtures.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { buildProvider, NOW } from '../support/builders.js';

const SAMPLE_PDF = createSampleCertificate({
  name: 'Hana Mostafa',
  issuer: 'IKO',
  number: '1',
  expiresOn: '2027-11-30',
});
const PROVIDER_WITH_COVER = buildProvider({ coverUrl: `data:image/png;base64,${PNG_BYTES.toString('base64')}` });
const WORST_CASE_PROVIDER = buildPendingProvider({
  type: 'station',
  displayName: 'Internationales Kitesurfzentrum und Wassersportschule Hurghada-Magawish Nordriff',
  bio: 'Flat water, steady wind and a rescue boat on standby. '.repeat(37),
  spots: SPOT_CODES,
  languages: LANGUAGES,
  instructorCount: 50,
});

function pressControl(role, key) {
  return ({ page, t }) =>
    page
      .getByRole(role, { name: t(key, { document: '' }) })
      .first()
      .click();
}

function pressButton(key) {
  return pressControl('button', key);
}

function scrollToText(key) {
  return ({ page, t }) =>
    page
      .getByText(t(key), { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());
}

function chainSteps(...steps) {
  return async (context) => {
    for (const step of steps) await step(context);
  };
}

function pickCertificate(buffer) {
  return async ({ page, t }) => {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: t('verification.add.certificate') }).click();
    await page.getByRole('button', { name: t('verification.upload.sources.pickDocument') }).click();
    await (await fileChooser).setFiles({ name: 'certificate.pdf', mimeType: 'application/pdf', buffer });
  };
}

async function uploadCertificate(context) {
  await pickCertificate(SAMPLE_PDF)(context);
  await context.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await scrollToText('verification.documents')(context);
}

/** The upload reports 62% and then fails with `reason`, or never ends without one. */
function stubUpload(reason) {
  return ({ page }) =>
    page.evaluate((failureReason) => {
      globalThis.bahari.services.api.uploadMedia = ({ onProgress }) => {
        onProgress(0.62);
        return failureReason ? Promise.reject({ reason: failureReason }) : new Promise(() => {});
      };
    }, reason);
}

/** Captures `states` of one screen, and the loading, error and offline states of its query `queryName`. */
function captureStates(screenName, { queryName, ...screen }, states) {
  const queryStates = {
    loading: { queries: { [queryName]: 'pending' } },
    error: { queries: { [queryName]: { reason: 'unknown' } } },
    'not-allowed': { queries: { [queryName]: { reason: 'not_allowed' } } },
    offline: { isOffline: true },
  };
  for (const [stateName, state] of Object.entries({ ...states, ...queryStates })) {
    captureScreen(`verification-${screenName}-${stateName}`, { ...screen, ...state });
  }
}

captureStates(
  'profile',
  { login: 'pro', route: ['ProfileEditor'], queryName: 'getProvider' },
  {
    populated: { isMainScreen: true },
    empty: { login: 'new-pro' },
    invalid: {
      login: 'new-pro',
      interact: chainSteps(
        pressControl('radio', 'catalog.providerTypes.school'),
        pressButton('profileEditor.save'),
        scrollToText('profileEditor.instructorCount'),
      ),
    },
    preview: { interact: pressButton('profileEditor.preview') },
    'photo-sources': { interact: pressButton('profileEditor.addImage.photo') },
    'cover-options': {
      queries: { getProvider: PROVIDER_WITH_COVER },
      interact: pressButton('profileEditor.changeImage.cover'),
    },
    'cover-removal': {
      queries: { getProvider: PROVIDER_WITH_COVER },
      interact: chainSteps(pressButton('profileEditor.changeImage.cover'), pressButton('profileEditor.removeImage')),
    },
    'worst-case': { queries: { getProvider: WORST_CASE_PROVIDER } },
  },
);

captureStates(
  'documents',
  { login: 'new-pro', route: ['Verification'], queryName: 'listDocuments' },
  {
    empty: { isMainScreen: true },
    sources: { interact: pressButton('verification.add.certificate') },
    'camera-blocked': {
      setUp: ({ page }) => page.evaluate(() => localStorage.setItem('cameraPermission', 'blocked')),
      interact: chainSteps(pressButton('verification.add.id'), pressButton('verification.upload.sources.takePhoto')),
    },
    'mislabelled-file': { interact: pickCertificate(Buffer.from('plain text')) },
    uploading: { setUp: stubUpload(), interact: uploadCertificate },
    'upload-failed': { setUp: stubUpload('offline'), interact: uploadCertificate },
    ready: {
      queries: { listDocuments: buildRequiredDocuments('uploaded') },
      interact: scrollToText('verification.documents'),
    },
    removal: {
      queries: { listDocuments: buildRequiredDocuments('uploaded') },
      interact: pressButton('verification.removeDocument'),
    },
    pending: { login: 'pending-pro' },
    rejected: { login: 'rejected-pro', isMainScreen: true },
    verified: { login: 'pro' },
    expired: {
      login: 'pro',
      queries: {
        getProvider: buildProvider({
          id: 'pro',
          ticked: false,
          certificate: { issuer: 'IKO', expiresOn: '2024-11-30' },
        }),
      },
    },
  },
);

captureStates(
  'queue',
  { login: 'verifier', queryName: 'listReviewQueue' },
  {
    populated: { isMainScreen: true },
    empty: { queries: { listReviewQueue: [] } },
    verified: { interact: pressControl('tab', 'verifier.lists.verified') },
    rejected: { interact: pressControl('tab', 'verifier.lists.rejected') },
    'worst-case': {
      now: NOW,
      queries: { listReviewQueue: [WORST_CASE_PROVIDER, buildProvider({ id: 'pro-2', reviewRequestedAt: NOW })] },
    },
  },
);

const VERIFIED_REVIEW_ROUTE = ['DocumentReview', { providerId: 'pro' }];

captureStates(
  'review',
  { login: 'verifier', route: ['DocumentReview', { providerId: 'pending-pro' }], queryName: 'listDocuments' },
  {
    pending: { isMainScreen: true },
    invalid: { interact: chainSteps(pressControl('switch', 'verifier.tick.grant'), pressButton('verifier.approve')) },
    photo: { interact: pressControl('tab', 'catalog.documentKinds.id') },
    'full-screen': { interact: pressButton('verification.viewer.fullScreen') },
    'reject-document': { interact: pressButton('verifier.reject') },
    'viewer-error': { functions: { getDocumentUrl: { reason: 'offline' } } },
    verified: { route: VERIFIED_REVIEW_ROUTE },
    history: { route: VERIFIED_REVIEW_ROUTE, interact: scrollToText('verifier.history.title') },
    'remove-tick': { route: VERIFIED_REVIEW_ROUTE, interact: pressControl('switch', 'verifier.tick.granted') },
    'reject-provider': { route: VERIFIED_REVIEW_ROUTE, interact: pressButton('verifier.rejectProvider') },
    rejected: { route: ['DocumentReview', { providerId: 'rejected-pro' }] },
    empty: { route: ['DocumentReview', { providerId: 'new-pro' }] },
    deleted: { route: ['DocumentReview', { providerId: 'deleted-pro' }] },
    'worst-case': {
      now: NOW,
      queries: { getProvider: WORST_CASE_PROVIDER },
      interact: scrollToText('verifier.profile.title'),
    },
  },
);
