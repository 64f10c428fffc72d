import { createContext, use, useState } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useCache } from '../../context/StoresContext';
import { DEFAULT_FILTERS } from '../../functions/domain/search';
import { useQuery } from '../../hooks/useQuery';
import { useLocation } from './spots/useLocation';

const DEFAULT_SPOT_CODE = 'el-gouna';
const DEFAULT_CRITERIA = { filters: DEFAULT_FILTERS, sortOrder: 'rating' };

const SearchContext = createContext(null);

/** Resets on sign-out by comparing `signOutCount`, because a `key` on the provider would remount the navigator. */
function useCriteria() {
  const signOutCount = useCache((cache) => cache.signOutCount);
  const [storedCriteria, setStoredCriteria] = useState(null);
  const criteria = storedCriteria?.signOutCount === signOutCount ? storedCriteria : DEFAULT_CRITERIA;

  return {
    filters: criteria.filters,
    sortOrder: criteria.sortOrder,
    setFilters: (filters) => setStoredCriteria({ ...criteria, filters, signOutCount }),
    setSortOrder: (sortOrder) => setStoredCriteria({ ...criteria, sortOrder, signOutCount }),
  };
}

/** Holds the search criteria and the one subscription to the chosen spot's listings, which all search screens share. */
export function SearchProvider({ children }) {
  const { role } = useAuth();
  const canBook = role === null || role === 'rider';
  const spotCode = useCache((cache) => cache.spotCode) ?? DEFAULT_SPOT_CODE;
  const setSpotCode = useCache((cache) => cache.setSpotCode);
  const listingsQuery = useQuery('listListings', canBook && { spotCode }, { cacheKey: `listings/${spotCode}` });
  const location = useLocation({ isEnabled: canBook });
  const criteria = useCriteria();

  return (
    <SearchContext value={{ ...criteria, canBook, spotCode, setSpotCode, listingsQuery, location }}>
      {children}
    </SearchContext>
  );
}

export function useSearch() {
  return use(SearchContext);
}
