import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';

import { createDevDependencies } from '../../dev/functions/createDevDependencies.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { readDocument, readDocuments } from '../../functions/runtime/documents.js';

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
    projectId,
    functions,
    runJob: (name) => functions[name].run({}),
    readDocument: (path) => readDocument(db.doc(path)),

    listDocuments(collectionName, expectedFields = {}) {
      const filterQuery = (query, [name, value]) => query.where(name, '==', value);
      return readDocuments(Object.entries(expectedFields).reduce(filterQuery, db.collection(collectionName)));
    },

    async writeDocument(collectionName, { id, ...fields }) {
      await db.collection(collectionName).doc(id).set(fields);
      return { id, ...fields };
    },

    async dispose() {
      await db.terminate();
      await deleteApp(adminApp);
    },
  };
}
