import { act, screen } from '@testing-library/react-native';

import { VerificationScreen } from '../../../app/pro/verification/VerificationScreen';
import { buildProvider } from '../../support/builders';
import { renderScreen } from '../../support/renderScreen';
import { pressControl } from '../../support/userActions';
import { buildDocument, buildNewProvider, buildPendingProvider, buildRequiredDocuments } from './fixtures';

jest.useFakeTimers();

const FILE = { uri: 'file:///iko.pdf', name: 'iko.pdf', size: 2048, mime: 'application/pdf' };

async function renderVerification(queries, options) {
  const services = await renderScreen(VerificationScreen, {
    role: 'pro',
    queries: { getProvider: buildNewProvider(), listDocuments: [], ...queries },
    ...options,
  });
  services.device.pickers.pickDocument.mockResolvedValue({ status: 'picked', file: FILE });
  return services;
}

async function pickFile(buttonName = 'Upload certificate') {
  await pressControl(buttonName);
  await pressControl('Choose a PDF or file');
}

describe('states', () => {
  test('shows a skeleton while the documents load', async () => {
    await renderVerification({ listDocuments: undefined });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test.each([
    ['unknown', /Something went wrong/],
    ['not_allowed', /no longer available to you/],
  ])('explains a load that fails with %s', async (reason, message) => {
    await renderVerification({ listDocuments: { reason } });
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test.each(['Submit for review', 'Replace ID'])('disables "%s" offline', async (name) => {
    await renderVerification({ listDocuments: buildRequiredDocuments('uploaded') }, { isOffline: true });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('a pending provider cannot replace, remove or submit documents', async () => {
    await renderVerification({ getProvider: buildPendingProvider(), listDocuments: buildRequiredDocuments('pending') });

    expect(screen.getByText('We are checking your documents')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Replace|Remove|Submit/ })).toBeNull();
  });

  test('a rejected provider sees the reason', async () => {
    await renderVerification({
      getProvider: buildNewProvider({ verificationStatus: 'rejected', rejectionReason: 'The scan is blurred.' }),
    });
    expect(screen.getByText('The scan is blurred.')).toBeOnTheScreen();
  });

  test('a verified provider sees the tick and can upload a renewal', async () => {
    await renderVerification({ getProvider: buildProvider(), listDocuments: buildRequiredDocuments('approved') });

    expect(screen.getByText('You have the blue tick')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upload a renewal' })).toBeEnabled();
  });

  test.each([
    ['2027-11-30', 'Valid until 30 Nov 2027'],
    ['2027-04-09', /Your certificate expires on 9 Apr 2027/],
    ['2027-03-09', /Your certificate expired on 9 Mar 2027/],
  ])('a certificate that ends on %s shows %s', async (expiresOn, text) => {
    await renderVerification({ getProvider: buildProvider({ certificate: { issuer: 'IKO', expiresOn } }) });
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('uploads', () => {
  test('shows the progress that the upload reports', async () => {
    const { api } = await renderVerification();
    api.uploadMedia.mockReturnValue(new Promise(() => {}));

    await pickFile();
    act(() => api.uploadMedia.mock.lastCall[0].onProgress(0.4));

    expect(screen.getByRole('progressbar', { name: 'Uploading, 40%' })).toBeOnTheScreen();
  });

  test('a failed upload leaves the document not uploaded', async () => {
    const { api } = await renderVerification();
    api.uploadMedia.mockRejectedValue({ reason: 'upload_failed' });

    await pickFile();

    expect(screen.getByText('Not uploaded')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upload certificate' })).toBeEnabled();
  });

  test('closes the source sheet once the picker has been dismissed', async () => {
    await renderVerification();
    await pickFile();

    await act(() => jest.advanceTimersByTimeAsync(700));

    expect(screen.queryByText('Choose a PDF or file')).toBeNull();
  });

  test('a retry sends the same file again', async () => {
    const { api } = await renderVerification();
    api.uploadMedia.mockRejectedValueOnce({ reason: 'offline' });

    await pickFile();
    await pressControl('Try again');

    const upload = { kind: 'certificate', file: FILE };
    expect(api.uploadMedia.mock.calls).toMatchObject([[upload], [upload]]);
  });

  test('offers no retry for a file that the server refuses', async () => {
    const { api } = await renderVerification();
    api.uploadMedia.mockRejectedValue({ reason: 'too_many_uploads', details: { limit: 30 } });

    await pickFile();

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 30 files/);
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test.each([
    ['file_empty', /This file is empty/],
    ['file_too_large', /larger than 10 MB/],
    ['file_type_unsupported', /cannot read this type of file/],
  ])('names the cause %s and uploads nothing', async (reason, message) => {
    const { api, device } = await renderVerification();
    device.pickers.pickDocument.mockRejectedValue({ reason, details: { limit: 10 } });

    await pickFile();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(api.uploadMedia).not.toHaveBeenCalled();
  });

  test('a blocked camera links to the settings', async () => {
    const { device } = await renderVerification();
    device.pickers.takePhoto.mockResolvedValue({ status: 'blocked' });

    await pressControl('Upload ID');
    await pressControl('Take a photo');
    await pressControl('Open settings');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });

  test('removes a document after confirmation', async () => {
    const { api } = await renderVerification({ listDocuments: buildRequiredDocuments('uploaded') });

    await pressControl('Remove: ID');
    await pressControl('Remove');

    expect(api.callFunction.mock.calls).toEqual([['removeDocument', { documentId: 'id-1' }]]);
  });
});

describe('submission', () => {
  test('saves the type as soon as it is chosen', async () => {
    const { api } = await renderVerification();

    await pressControl('Station', 'radio');

    expect(api.updateProviderProfile).toHaveBeenCalledWith({ type: 'station' });
  });

  test.each([
    ['Upload your certificate before you submit.', []],
    ['Upload your ID before you submit.', [buildDocument({ status: 'uploaded' })]],
  ])('is disabled with "%s"', async (reason, listDocuments) => {
    await renderVerification({ listDocuments });

    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('is disabled during an upload', async () => {
    const { api } = await renderVerification({ listDocuments: buildRequiredDocuments('uploaded') });
    api.uploadMedia.mockReturnValue(new Promise(() => {}));

    await pickFile('Add a document');

    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
  });

  test('asks for the push permission after submitting', async () => {
    const { api, device } = await renderVerification({ listDocuments: buildRequiredDocuments('uploaded') });

    await pressControl('Submit for review');

    expect(api.callFunction).toHaveBeenCalledWith('submitVerification');
    expect(device.push.register).toHaveBeenCalledWith({ shouldPrompt: true });
  });

  test('a rejected provider can submit a replaced document', async () => {
    const { api } = await renderVerification({
      getProvider: buildNewProvider({ verificationStatus: 'rejected' }),
      listDocuments: [buildDocument({ status: 'uploaded' }), buildDocument({ kind: 'id', status: 'approved' })],
    });

    await pressControl('Submit again');

    expect(api.callFunction).toHaveBeenCalledWith('submitVerification');
  });
});
