import { readDocument, readDocuments } from '../../functions/runtime/documents.js';

/** Returns a backend's methods for reading and writing `{ id, ...fields }` documents in the Admin SDK's `db`. */
export function createDocumentAccess(db) {
  return {
    readDocument: (path) => readDocument(db.doc(path)),

    listDocuments(collectionName, expectedFields = {}) {
      const filterQuery = (query, [name, value]) => query.where(name, '==', value);
      return readDocuments(Object.entries(expectedFields).reduce(filterQuery, db.collection(collectionName)));
    },

    async writeDocument(collectionName, { id, ...fields }) {
      await db.collection(collectionName).doc(id).set(fields);
      return { id, ...fields };
    },
  };
}
