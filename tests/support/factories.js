// Writes accounts and supply into a backend from `createBackend`. An account has `callFunction(name, data)`.
import { randomUUID } from 'node:crypto';

import { buildOffer, buildProvider, buildSlot, buildUser } from './builders.js';

async function createAccount(backend, overrides) {
  const user = await backend.writeDocument('users', buildUser({ id: randomUUID(), ...overrides }));
  const auth = { uid: user.id, token: { role: user.role } };
  return { ...user, callFunction: (name, data = {}) => backend.functions[name].run({ data, auth }) };
}

export function createRider(backend, overrides) {
  return createAccount(backend, { role: 'rider', ...overrides });
}

export function createVerifier(backend) {
  return createAccount(backend, { role: 'verifier', name: 'Nour Adel' });
}

export async function createProvider(backend, overrides) {
  const { id, callFunction } = await createAccount(backend, { role: 'pro', name: 'Salma Hassan' });
  return { ...(await backend.writeDocument('providers', buildProvider({ ...overrides, id }))), callFunction };
}

export function createOffer(backend, provider, overrides) {
  return backend.writeDocument('offers', buildOffer({ id: randomUUID(), providerId: provider.id, ...overrides }));
}

export function createSlot(backend, offer, overrides) {
  return backend.writeDocument('slots', buildSlot({ offer, ...overrides }));
}

/** Creates a verified provider with one offer and one slot. `overrides` is `{ provider, offer, slot }`. */
export async function createOpenSlot(backend, overrides = {}) {
  const provider = await createProvider(backend, overrides.provider);
  const offer = await createOffer(backend, provider, overrides.offer);
  return { provider, offer, slot: await createSlot(backend, offer, overrides.slot) };
}
