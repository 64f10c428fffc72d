// The emulator does not enforce composite indexes, but it reports the ones that a project's queries used.
import { readFileSync } from 'node:fs';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulators.js';

/** Fields that are never sorted or compared by range. An index that ends in one serves an equality-only query. */
const EQUALITY_FIELD_PATTERN = /^(\w+Id|kind|status|targetType)$/;

function formatIndex({ collectionGroup, fields }) {
  return `${collectionGroup}: ${fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`).join(', ')}`;
}

/** Returns the composite indexes that production Firestore needs for the queries run so far in `projectId`. */
export async function listRequiredIndexes(projectId) {
  const url = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage`;
  const response = await fetch(`${url}?database=projects/${projectId}/databases/(default)`, {
    headers: { connection: 'close' },
  });
  if (!response.ok) throw new Error(`indexUsage of project "${projectId}" answered with status ${response.status}`);

  const { reports = [] } = await response.json();
  return reports
    .map(({ index }) => ({
      collectionGroup: index.name.split('/').at(-3),
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter(({ fields }) => fields.length > 1 && !EQUALITY_FIELD_PATTERN.test(fields.at(-1).fieldPath))
    .map(formatIndex);
}

export async function listUndeclaredIndexes(projectId) {
  const declaredIndexes = JSON.parse(readFileSync('firestore.indexes.json')).indexes.map(formatIndex);
  return (await listRequiredIndexes(projectId)).filter((index) => !declaredIndexes.includes(index));
}
