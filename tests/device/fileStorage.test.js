import { File } from 'expo-file-system';

import { fileStorage } from '../../services/device/fileStorage';

function writeWithCrashDuringMove(text) {
  jest.spyOn(File.prototype, 'moveSync').mockImplementationOnce((destination) => {
    destination.delete();
    throw new Error('crash');
  });
  expect(() => fileStorage.setItem('cache.json', text)).toThrow('crash');
}

beforeEach(() => fileStorage.setItem('cache.json', 'old'));
afterEach(() => jest.restoreAllMocks());

test('getItem returns null for a file that was never written', () => {
  expect(fileStorage.getItem('missing.json')).toBeNull();
});

test('setItem replaces the text synchronously', () => {
  fileStorage.setItem('cache.json', 'دهب');

  expect(fileStorage.getItem('cache.json')).toBe('دهب');
});

test('a partial write keeps the previous text', () => {
  const writeFile = File.prototype.write;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially(text) {
    writeFile.call(this, text.slice(0, 1));
    throw new Error('disk full');
  });

  expect(() => fileStorage.setItem('cache.json', 'new')).toThrow('disk full');
  expect(fileStorage.getItem('cache.json')).toBe('old');
});

test('a crash after the move has deleted the destination keeps the new text', () => {
  writeWithCrashDuringMove('new');

  expect(fileStorage.getItem('cache.json')).toBe('new');
});

test('removeItem deletes the file', () => {
  fileStorage.removeItem('cache.json');

  expect(fileStorage.getItem('cache.json')).toBeNull();
});

test('removeItem deletes a leftover temporary file', () => {
  writeWithCrashDuringMove('new');

  fileStorage.removeItem('cache.json');

  expect(fileStorage.getItem('cache.json')).toBeNull();
});
