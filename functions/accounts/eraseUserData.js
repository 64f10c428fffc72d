import { paginateQuery } from '../runtime/forEachDocument.js';
import { ERASURE_STEPS } from './erasureSteps.js';

async function updateDocuments({ db }, collection, documents, getUpdate) {
  const batch = db.batch();
  for (const document of documents) batch.update(collection.doc(document.id), getUpdate(document));
  await batch.commit();
}

/** Deletes a stored file before the document that holds its key, so a failure cannot orphan the file. */
async function deleteDocuments({ db, mediaStore }, collection, documents) {
  const batch = db.batch();
  for (const { id, fileKey } of documents) {
    if (fileKey) await mediaStore.deleteFile(fileKey);
    batch.delete(collection.doc(id));
  }
  await batch.commit();
}

/** Deletes or anonymises everything that refers to `user`, except the Auth user and the `users` document. */
export async function eraseUserData(dependencies, user) {
  for (const { collectionName, field, operator, getUpdate } of ERASURE_STEPS) {
    const collection = dependencies.db.collection(collectionName);
    for await (const documents of paginateQuery(collection.where(field, operator, user.id))) {
      if (getUpdate) {
        await updateDocuments(dependencies, collection, documents, (document) => getUpdate(document, user));
      } else {
        await deleteDocuments(dependencies, collection, documents);
      }
    }
  }
}
