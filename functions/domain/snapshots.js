function isTimestamp(value) {
  return typeof value?.toDate === 'function';
}

function convertTimestamps(fields) {
  const entries = Object.entries(fields).map(([name, value]) => [name, isTimestamp(value) ? value.toDate() : value]);
  return Object.fromEntries(entries);
}

/**
 * Converts a document snapshot of either Firestore SDK into `{ id, ...fields }` with Dates for Timestamps, or null if
 * the document does not exist. Documents hold Timestamps only in top-level fields.
 */
export function parseSnapshot(snapshot) {
  const fields = snapshot.data({ serverTimestamps: 'estimate' });
  return fields ? { id: snapshot.id, ...convertTimestamps(fields) } : null;
}
