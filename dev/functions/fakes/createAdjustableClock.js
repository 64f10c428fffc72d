/** Follows the system clock until `setNow` fixes it at an instant; `setNow(null)` releases it. */
export function createAdjustableClock() {
  let fixedInstant = null;
  return {
    getNow: () => new Date(fixedInstant ?? Date.now()),
    setNow(instant) {
      fixedInstant = instant;
    },
  };
}
