import { NOW } from './builders.js';
import { createBackend } from './createBackend.js';
import { listUndeclaredIndexes } from './indexUsage.js';

/**
 * Returns an object that holds a new, empty backend during each test of the file, with its clock at NOW. A test fails
 * if one of its queries needs an index that firestore.indexes.json lacks.
 */
export function setUpBackend() {
  const backend = {};
  beforeEach(() => {
    Object.assign(backend, createBackend());
    backend.clock.setNow(NOW);
  });
  afterEach(async () => {
    await backend.dispose();
    expect(await listUndeclaredIndexes(backend.projectId)).toEqual([]);
  });
  return backend;
}
