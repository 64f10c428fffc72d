import { createContext, use } from 'react';

/** Holds what the entry point hands in: `{ api, device, clock, config }`, and optionally `SignInShortcuts`. */
export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}
