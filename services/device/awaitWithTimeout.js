/** Settles like `promise`, or rejects after `timeoutMs`. For native calls that have no timeout of their own. */
export function awaitWithTimeout(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((_, reject) => {
    timeoutId = setTimeout(() => reject(new Error(`no result within timeoutMs (${timeoutMs})`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}
