import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';

import { createCacheStore } from '../store/createCacheStore';
import { createPreferenceStore } from '../store/createPreferenceStore';
import { useServices } from './ServicesContext';

const StoresContext = createContext(null);

export function StoresProvider({ children }) {
  const { fileStorage } = useServices().device;
  const [stores] = useState(() => ({
    cache: createCacheStore(fileStorage),
    preferences: createPreferenceStore(fileStorage),
  }));
  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useCache(selectState) {
  return useStore(use(StoresContext).cache, selectState);
}

export function usePreferences() {
  return useStore(use(StoresContext).preferences);
}
