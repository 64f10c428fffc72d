import { useLocalization } from '../../../context/LocalizationContext';
import { getDistanceKm, SPOTS } from '../../../functions/domain/spots';
import { useQuery } from '../../../hooks/useQuery';
import { useSearch } from '../SearchProvider';

/**
 * Returns every spot with its translated `name` and `caption`: nearest first if the position is known, otherwise by
 * name. The caption gains the coach count once that has loaded.
 */
export function useSpots() {
  const { t, locale, formatDetails } = useLocalization();
  const { position } = useSearch().location;
  const { data: storedSpots = [] } = useQuery('listSpots', {}, { cacheKey: 'spots' });

  function describeSpot(spot) {
    const distanceKm = position && getDistanceKm(position, spot);
    const storedSpot = storedSpots.find(({ code }) => code === spot.code);
    const caption = formatDetails([
      position && t('search.spots.distance', { distanceKm: Math.ceil(distanceKm) }),
      storedSpot && t('search.coaches', { count: storedSpot.providerCount }),
    ]);
    return { ...spot, name: t(`catalog.spots.${spot.code}`), distanceKm, caption };
  }

  return SPOTS.map(describeSpot).sort((first, second) =>
    position ? first.distanceKm - second.distanceKm : first.name.localeCompare(second.name, locale),
  );
}
