import { subHours } from 'date-fns/subHours';

import { createFunctions } from '../../functions/createFunctions.js';
import { addDaysToDate, getCoastDate, getCoastInstant } from '../../functions/domain/coastTime.js';
import { createAdjustableClock } from '../functions/fakes/createAdjustableClock.js';

/** Returns `dependencies` with a clock of their own, so that the real operations can run at past instants. */
export function createSeedContext(dependencies) {
  const now = dependencies.clock.getNow();
  const clock = createAdjustableClock();
  clock.setNow(now);

  const paymentGateway = {
    ...dependencies.paymentGateway,
    // The fake stamps a payment with the shared clock, which would make every past payment a late one.
    async getPayment(paymentRef) {
      return { ...(await dependencies.paymentGateway.getPayment(paymentRef)), paidAt: clock.getNow() };
    },
  };
  const seedDependencies = { ...dependencies, clock, paymentGateway };
  const functions = createFunctions(seedDependencies);
  const getDate = (dayOffset) => addDaysToDate(getCoastDate(now), dayOffset);

  return {
    ...seedDependencies,
    now,
    getDate,
    getInstant: (dayOffset, time) => getCoastInstant(getDate(dayOffset), time),
    setHoursAgo: (hourCount) => clock.setNow(subHours(now, hourCount)),
    callFunction: (name, { uid, role }, data) => functions[name].run({ data, auth: { uid, token: { role } } }),
    runJob: (name) => functions[name].run({}),
  };
}
