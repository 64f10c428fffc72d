/** Returns the event that a create trigger receives for the document at `path`, to pass to the function's `run`. */
export async function createTriggerEvent(backend, path) {
  return { data: await backend.db.doc(path).get() };
}
