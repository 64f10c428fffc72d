const BYTES = Buffer.from([0, 255, 1, 128]);

/**
 * Declares the tests that every MediaStore adapter must pass. `createAdapter` returns `{ mediaStore, downloadFile,
 * advanceMinutes }`, where `downloadFile(url)` resolves to `{ bytes, mime }`, or to undefined if the URL is refused.
 */
export function describeMediaStoreContract(createAdapter) {
  let mediaStore;
  let downloadFile;
  let advanceMinutes;

  beforeEach(async () => {
    ({ mediaStore, downloadFile, advanceMinutes } = await createAdapter());
  });

  async function publishFile(key) {
    return mediaStore.getUrl(await mediaStore.put(key, BYTES, 'image/png'));
  }

  test('put returns its key as the fileKey, which is recorded before the file is stored', async () => {
    expect(await mediaStore.put('private/user-1/a', BYTES, 'image/png')).toBe('private/user-1/a');
  });

  test.each(['public/user-1/a', 'private/user-1/a'])('the URL of %s serves its bytes and type', async (key) => {
    expect(await downloadFile(await publishFile(key))).toEqual({ bytes: BYTES, mime: 'image/png' });
  });

  test('a public file always has the same URL', async () => {
    const url = await publishFile('public/user-1/a');

    expect(await mediaStore.getUrl('public/user-1/a')).toBe(url);
  });

  test('a public URL does not expire', async () => {
    const url = await publishFile('public/user-1/a');
    await advanceMinutes(6);

    expect(await downloadFile(url)).toBeDefined();
  });

  test('a private URL works after 4 minutes', async () => {
    const url = await publishFile('private/user-1/a');
    await advanceMinutes(4);

    expect(await downloadFile(url)).toBeDefined();
  });

  test('a private URL is refused after 6 minutes', async () => {
    const url = await publishFile('private/user-1/a');
    await advanceMinutes(6);

    expect(await downloadFile(url)).toBeUndefined();
  });

  test('a deleted file is no longer served', async () => {
    const url = await publishFile('public/user-1/a');
    await mediaStore.deleteFile('public/user-1/a');

    expect(await downloadFile(url)).toBeUndefined();
  });

  test('deleting a missing file succeeds', async () => {
    await expect(mediaStore.deleteFile('private/user-1/missing')).resolves.toBeUndefined();
  });
}
