/** Runs each scheduled function once, since the emulator does not fire them. Returns their results by name. */
export async function runJobs(functions) {
  const results = {};
  for (const [name, cloudFunction] of Object.entries(functions)) {
    if (cloudFunction.__endpoint.scheduleTrigger) results[name] = await cloudFunction.run({});
  }
  return results;
}
