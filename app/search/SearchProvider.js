import { createContext, use, useState } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useCache } from '../../context/StoresContext';
import { DEFAULT_FILTERS } from '../../functions/domain/search';
import { useQuery } from '../../hooks/useQuery';
import { useLocation } from './spots/useLocation';

const DEFAULT_SPOT_CODE = 'el-gouna';

const SearchContext = createContext(null);

/** Holds the search criteria and the one subscription to the chosen spot's listings, which all search screens share. */
export function SearchProvider({ children }) {
  const { role } = useAuth();
  const canBook = role === null || role === 'rider';
  const spotCode = useCache((cache) => cache.spotCode) ?? DEFAULT_SPOT_CODE;
  const setSpotCode = useCache((cache) => cache.setSpotCode);
  const listingsQuery = useQuery('listListings', canBook && { spotCode }, { cacheKey: `listings/${spotCode}` });
  const location = useLocation({ isEnabled: canBook });
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [sortOrder, setSortOrder] = useState('rating');

  return (
    <SearchContext
      value={{ filters, setFilters, sortOrder, setSortOrder, canBook, spotCode, setSpotCode, listingsQuery, location }}
    >
      {children}
    </SearchContext>
  );
}

export function useSearch() {
  return use(SearchContext);
}
