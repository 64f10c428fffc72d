import { File, Paths } from 'expo-file-system';

/** Writes to the in-memory file system that expo-file-system provides for Jest, and returns the URI. */
export function createCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}
