import * as logger from 'firebase-functions/logger';

import { forEachDocument } from '../../../functions/runtime/forEachDocument.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

/** Returns the query that matches the new tasks until they are done. */
async function createTasks(taskCount) {
  const batch = backend.db.batch();
  for (let index = 0; index < taskCount; index += 1) batch.set(backend.db.doc(`tasks/${index}`), { isDone: false });
  await batch.commit();
  return backend.db.collection('tasks').where('isDone', '==', false);
}

function completeTask({ id }) {
  return backend.db.doc(`tasks/${id}`).update({ isDone: true });
}

function completeAllButFirstTask(task) {
  if (task.id === '0') throw new Error('the task is corrupt');
  return completeTask(task);
}

test.each([0, 100, 250])('forEachDocument visits each of %i documents once', async (taskCount) => {
  const visitedIds = [];

  await forEachDocument(await createTasks(taskCount), ({ id }) => visitedIds.push(id));

  expect(visitedIds).toHaveLength(taskCount);
  expect(new Set(visitedIds).size).toBe(taskCount);
});

test('forEachDocument skips nothing when processed documents leave the query', async () => {
  await forEachDocument(await createTasks(101), completeTask);

  expect(await backend.listDocuments('tasks', { isDone: false })).toEqual([]);
});

test('forEachDocument continues past a failing document', async () => {
  await forEachDocument(await createTasks(3), completeAllButFirstTask);

  expect(await backend.listDocuments('tasks', { isDone: false })).toMatchObject([{ id: '0' }]);
});

test('forEachDocument counts and logs a failure', async () => {
  const result = await forEachDocument(await createTasks(3), completeAllButFirstTask);

  expect(result).toEqual({ failureCount: 1 });
  expect(logger.error).toHaveBeenLastCalledWith('processing document "0" failed', new Error('the task is corrupt'));
});
