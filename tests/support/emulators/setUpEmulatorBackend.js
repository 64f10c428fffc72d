import { createEmulatorBackend } from './createEmulatorBackend.js';

export function setUpEmulatorBackend(projectId) {
  const backend = createEmulatorBackend(projectId);
  afterEach(backend.removeCreatedListings);
  afterAll(backend.close);
  return backend;
}
