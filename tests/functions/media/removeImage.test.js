import { storeMedia } from '../../../functions/media/storeMedia.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createProvider, createRider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { JPEG_BYTES } from './sampleFiles.js';

const backend = setUpBackend();

function storeImage({ id, role = 'pro' }, kind) {
  return storeMedia(backend, { kind, bytes: JPEG_BYTES }, { uid: id, role });
}

test("removeImage deletes a rider's photo and its file", async () => {
  const rider = await createRider(backend);
  await storeImage(rider, 'photo');

  await rider.callFunction('removeImage', { kind: 'photo' });

  expect(await backend.listDocuments('users')).toMatchObject([{ photoUrl: null }]);
  expect(await backend.listDocuments('mediaFiles')).toEqual([]);
  expect(backend.mediaStore.listKeys()).toEqual([]);
});

test.each([
  { kind: 'photo', otherKind: 'cover', expectedUrls: { photoUrl: null, coverUrl: expect.any(String) } },
  { kind: 'cover', otherKind: 'photo', expectedUrls: { photoUrl: expect.any(String), coverUrl: null } },
])("removeImage deletes a provider's $kind and keeps the $otherKind", async ({ kind, otherKind, expectedUrls }) => {
  const provider = await createProvider(backend);
  await storeImage(provider, kind);
  await storeImage(provider, otherKind);

  await provider.callFunction('removeImage', { kind });

  expect(await backend.listDocuments('providers')).toMatchObject([expectedUrls]);
  expect(await backend.listDocuments('mediaFiles')).toMatchObject([{ kind: otherKind }]);
  expect(backend.mediaStore.listKeys()).toHaveLength(1);
});

test('removeImage succeeds when there is no image', async () => {
  const rider = await createRider(backend);

  expect(await rider.callFunction('removeImage', { kind: 'photo' })).toEqual({});
});

test('removeImage refuses the kind cover from a rider', async () => {
  const rider = await createRider(backend);

  await expectRefusal(rider.callFunction('removeImage', { kind: 'cover' }), 'wrong_role');
});
