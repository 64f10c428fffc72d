import { NOW } from './builders.js';
import { createBackend } from './createBackend.js';

/** Returns an object that holds a new, empty backend during each test of the file, with its clock at NOW. */
export function setUpBackend() {
  const backend = {};
  beforeEach(() => {
    Object.assign(backend, createBackend());
    backend.clock.setNow(NOW);
  });
  afterEach(() => backend.dispose());
  return backend;
}
