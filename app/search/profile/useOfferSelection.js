import { useState } from 'react';

import { useSearch } from '../SearchProvider';
import { useSearchResults } from '../useSearchResults';

/**
 * Orders `offers` by price, those that match the search first, and preselects the first. `slotPickerParams` carry the
 * selection and the filters' date and rider count to the slot picker.
 */
export function useOfferSelection({ providerId, offers }) {
  const { filters } = useSearch();
  const { results, awayResults } = useSearchResults(filters);
  const [selectedOfferId, selectOffer] = useState(null);

  const result = [...results, ...awayResults].find(({ listing }) => listing.providerId === providerId);
  const matchesById = new Map(result?.offers.map((match) => [match.id, match]));
  const sortedOffers = [...offers].sort(
    (first, second) =>
      Number(matchesById.has(second.id)) - Number(matchesById.has(first.id)) || first.priceEgp - second.priceEgp,
  );
  const selectedOffer = sortedOffers.find(({ id }) => id === selectedOfferId) ?? sortedOffers[0];
  const slotPickerParams = selectedOffer && {
    providerId,
    offerId: selectedOffer.id,
    riders: Math.min(filters.riders, selectedOffer.maxRiders),
    date: filters.fromDate ? (matchesById.get(selectedOffer.id)?.nextOpenDate ?? filters.fromDate) : undefined,
  };

  return { sortedOffers, selectedOffer, selectOffer, slotPickerParams };
}
