/** Makes the next calls of a fake's method fail: before their effect, or after it if `isReplyLost`. */
export function createFaultInjector() {
  const faultsByOperation = new Map();

  async function failCall(operation, fault, runMethod) {
    fault.failureCount -= 1;
    if (fault.isReplyLost) await runMethod();
    throw new Error(`injected fault in ${operation} (isReplyLost: ${fault.isReplyLost})`);
  }

  function wrapMethod(operation, method) {
    return (...args) => {
      const fault = faultsByOperation.get(operation);
      return fault?.failureCount > 0 ? failCall(operation, fault, () => method(...args)) : method(...args);
    };
  }

  return {
    setFault({ operation, failureCount, isReplyLost = false }) {
      faultsByOperation.set(operation, { failureCount, isReplyLost });
    },
    wrapService(service) {
      return Object.fromEntries(Object.entries(service).map(([name, method]) => [name, wrapMethod(name, method)]));
    },
  };
}
