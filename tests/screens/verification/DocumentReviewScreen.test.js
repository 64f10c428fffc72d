import { act, fireEvent, screen } from '@testing-library/react-native';

import { DocumentReviewScreen } from '../../../app/verifier/providers/DocumentReviewScreen';
import { buildProvider } from '../../support/builders';
import { renderScreen } from '../../support/renderScreen';
import { pressControl, typeText } from '../../support/userActions';
import { buildAuditEntry, buildDocument, buildPendingProvider, buildRequiredDocuments } from './fixtures';

const VERIFIED_QUERIES = { getProvider: buildProvider(), listDocuments: buildRequiredDocuments('approved') };
const DOCUMENTS_WITH_PENDING_ID = [buildDocument({ status: 'approved' }), buildDocument({ kind: 'id' })];

function renderReview(queries, { functions, ...options } = {}) {
  let urlCount = 0;
  return renderScreen(DocumentReviewScreen, {
    role: 'verifier',
    params: { providerId: 'pro-1' },
    queries: {
      getProvider: buildPendingProvider(),
      listDocuments: buildRequiredDocuments('pending'),
      listAuditEntries: [],
      ...queries,
    },
    functions: {
      getDocumentUrl: ({ documentId }) => ({ url: `https://example.com/${documentId}/${++urlCount}` }),
      ...functions,
    },
    ...options,
  });
}

function listCalls(api, functionName) {
  return api.callFunction.mock.calls.filter(([name]) => name === functionName).map(([, data]) => data);
}

function listViewerUrls() {
  return screen.getAllByTestId('DocumentViewer').map((viewer) => viewer.props.url);
}

async function fillCertificate() {
  await typeText('Issuer', ' IKO ');
  await typeText('Number', '482117');
  await pressControl(/Valid until/);
  await act(async () => fireEvent(screen.getByTestId('DatePicker'), 'confirm', '2027-11-30'));
}

async function approveDocument() {
  fireEvent(screen.getByTestId('DocumentViewer'), 'load', { pageCount: 1 });
  await pressControl('Approve');
}

describe('states', () => {
  test('shows a skeleton while the documents load', async () => {
    await renderReview({ listDocuments: undefined });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test.each([
    ['unknown', /Something went wrong/],
    ['not_allowed', /no longer available to you/],
  ])('explains a load that fails with %s', async (reason, message) => {
    await renderReview({ listDocuments: { reason } });
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('says that a deleted provider has left', async () => {
    await renderReview({ getProvider: null, listDocuments: [] });
    expect(screen.getByText('This professional has left')).toBeOnTheScreen();
  });

  test('hides documents that are not submitted', async () => {
    await renderReview({ listDocuments: buildRequiredDocuments('uploaded') });
    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  });

  test('disables every decision offline', async () => {
    await renderReview({}, { isOffline: true });
    fireEvent(screen.getByTestId('DocumentViewer'), 'load', { pageCount: 1 });

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Grant tick' })).toBeDisabled();
  });

  test('lists a past decision with its reason', async () => {
    const entry = buildAuditEntry({ action: 'document_rejected', documentKind: 'id', reason: 'Cut off.' });
    await renderReview({ listAuditEntries: [entry] });

    expect(screen.getByText('Rejected: ID')).toBeOnTheScreen();
    expect(screen.getByText('Cut off.')).toBeOnTheScreen();
  });

  test('lists a verification above the simultaneous approval that caused it', async () => {
    const approval = buildAuditEntry({ action: 'document_approved', documentKind: 'id' });
    await renderReview({ listAuditEntries: [approval, buildAuditEntry({ action: 'verification_approved' })] });

    expect(screen.getAllByText(/Professional verified|Approved: ID/)[0]).toHaveTextContent('Professional verified');
  });
});

describe('viewer', () => {
  test('shows the current page of a PDF', async () => {
    await renderReview();

    fireEvent(screen.getByTestId('DocumentViewer'), 'load', { pageCount: 3 });
    fireEvent(screen.getByTestId('DocumentViewer'), 'pageChange', 2);

    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });

  test('requests a new URL for full screen', async () => {
    await renderReview();

    await pressControl('Full screen');

    expect(listViewerUrls()).toContain('https://example.com/certificate-1/2');
  });

  test('requests a new URL for a retry', async () => {
    await renderReview();

    fireEvent(screen.getByTestId('DocumentViewer'), 'error', new Error('download answered with status 403'));
    await pressControl('Try again');

    expect(listViewerUrls()).toEqual(['https://example.com/certificate-1/2']);
  });

  test('moves to the next pending document after a decision', async () => {
    const { api } = await renderReview();

    await act(async () => api.emitQueryResult('listDocuments', DOCUMENTS_WITH_PENDING_ID));

    expect(listViewerUrls()).toEqual(['https://example.com/id-1/2']);
  });
});

describe('decisions', () => {
  test('a document cannot be approved before it has opened', async () => {
    await renderReview();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('a certificate cannot be approved without its details', async () => {
    const { api } = await renderReview();

    await approveDocument();

    expect(screen.getAllByText('This is required.')).toHaveLength(3);
    expect(listCalls(api, 'reviewDocument')).toEqual([]);
  });

  test('approves a certificate with its details', async () => {
    const { api } = await renderReview();

    await fillCertificate();
    await approveDocument();

    expect(listCalls(api, 'reviewDocument')).toEqual([
      {
        documentId: 'certificate-1',
        decision: 'approved',
        certificate: { issuer: 'IKO', number: '482117', expiresOn: '2027-11-30' },
      },
    ]);
  });

  test('keeps the certificate details while another document is shown', async () => {
    await renderReview();

    await typeText('Number', '482117');
    await pressControl('ID, In review', 'tab');
    await pressControl('Certificate, In review', 'tab');

    expect(screen.getByDisplayValue('482117')).toBeOnTheScreen();
  });

  test('shows why the server refused an approval', async () => {
    await renderReview({}, { functions: { reviewDocument: { reason: 'certificate_expired' } } });

    await fillCertificate();
    await approveDocument();

    expect(screen.getByRole('alert')).toHaveTextContent(/This certificate has expired/);
  });

  test('a rejection needs a reason', async () => {
    const { api } = await renderReview();

    await pressControl('Reject');
    await typeText('Reason', '   ');
    await pressControl('Reject document');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
    expect(listCalls(api, 'reviewDocument')).toEqual([]);
  });

  test('rejects the selected document with the reason', async () => {
    const { api } = await renderReview();

    await pressControl('ID, In review', 'tab');
    await pressControl('Reject');
    await typeText('Reason', 'Cut off.');
    await pressControl('Reject document');

    expect(listCalls(api, 'reviewDocument')).toEqual([
      { documentId: 'id-1', decision: 'rejected', reason: 'Cut off.' },
    ]);
  });

  test('rejects a verified provider with the reason', async () => {
    const { api } = await renderReview(VERIFIED_QUERIES);

    await pressControl('Reject professional');
    await typeText('Reason', 'Certificate withdrawn.');
    await pressControl('Reject and remove from search');

    expect(listCalls(api, 'rejectProvider')).toEqual([{ providerId: 'pro-1', reason: 'Certificate withdrawn.' }]);
  });
});

describe('tick', () => {
  test('a requested tick is not granted while another document is pending', async () => {
    const { api } = await renderReview();

    await pressControl('Grant tick', 'switch');
    await fillCertificate();
    await approveDocument();

    expect(listCalls(api, 'setTick')).toEqual([]);
  });

  test('a requested tick is granted after the last approval', async () => {
    const { api } = await renderReview({ listDocuments: DOCUMENTS_WITH_PENDING_ID });

    await pressControl('Grant tick', 'switch');
    await approveDocument();

    expect(listCalls(api, 'setTick')).toEqual([{ providerId: 'pro-1', ticked: true }]);
  });

  test('the last approval grants no tick unless it is requested', async () => {
    const { api } = await renderReview({ listDocuments: DOCUMENTS_WITH_PENDING_ID });

    await approveDocument();

    expect(listCalls(api, 'reviewDocument')).toHaveLength(1);
    expect(listCalls(api, 'setTick')).toEqual([]);
  });

  test('grants the tick of a verified provider at once', async () => {
    const { api } = await renderReview({ ...VERIFIED_QUERIES, getProvider: buildProvider({ ticked: false }) });

    await pressControl('Grant tick', 'switch');

    expect(listCalls(api, 'setTick')).toEqual([{ providerId: 'pro-1', ticked: true }]);
  });

  test('removes the tick after confirmation', async () => {
    const { api } = await renderReview(VERIFIED_QUERIES);

    await pressControl('Tick granted', 'switch');
    await pressControl('Remove tick');

    expect(listCalls(api, 'setTick')).toEqual([{ providerId: 'pro-1', ticked: false }]);
  });

  test('says why an expired certificate cannot get the tick', async () => {
    const getProvider = buildProvider({ ticked: false, certificate: { issuer: 'IKO', expiresOn: '2027-03-09' } });
    await renderReview({ ...VERIFIED_QUERIES, getProvider });

    expect(screen.queryByRole('switch')).toBeNull();
    expect(screen.getByText(/This certificate has expired/)).toBeOnTheScreen();
  });
});
