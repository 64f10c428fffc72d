import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

async function getDecision(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return 'denied';
  }
}

/** Wraps a client `db` in operations that resolve to the rules' decision: 'allowed' or 'denied'. */
export function createClient(db) {
  return {
    get: (documentPath) => getDecision(getDocFromServer(doc(db, documentPath))),
    set: (collectionName, { id, ...fields }) => getDecision(setDoc(doc(db, collectionName, id), fields)),
    update: (documentPath, fields) => getDecision(updateDoc(doc(db, documentPath), fields)),
    delete: (documentPath) => getDecision(deleteDoc(doc(db, documentPath))),

    list(collectionName, expectedFields = {}) {
      const filters = Object.entries(expectedFields).map(([name, value]) => where(name, '==', value));
      return getDecision(getDocsFromServer(query(collection(db, collectionName), ...filters)));
    },

    updateInBatch(documentPaths, fields) {
      const batch = writeBatch(db);
      for (const documentPath of documentPaths) batch.update(doc(db, documentPath), fields);
      return getDecision(batch.commit());
    },
  };
}
