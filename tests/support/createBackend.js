import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';

import { createDevDependencies } from '../../dev/functions/createDevDependencies.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { createDocumentAccess } from './createDocumentAccess.js';

/**
 * Runs the functions in this process, with the fakes, against an empty emulator project of their own. Triggers do not
 * fire there, so a test delivers them itself.
 */
export function createBackend() {
  const projectId = `demo-${randomUUID()}`;
  const adminApp = initializeApp({ projectId }, projectId);
  const dependencies = createDevDependencies(adminApp);
  const functions = createFunctions(dependencies);
  const { db } = dependencies;

  return {
    ...dependencies,
    ...createDocumentAccess(db),
    projectId,
    functions,
    runJob: (name) => functions[name].run({}),

    async dispose() {
      await db.terminate();
      await deleteApp(adminApp);
    },
  };
}
