import { EmptyState, SectionHeader, Stack } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { OfferCard } from './OfferCard';

/** `selection` is the result of `useOfferSelection`. */
export function OfferList({ provider, selection: { sortedOffers, selectedOffer, selectOffer } }) {
  const { t } = useLocalization();
  const spotCodes = new Set([...provider.spots, ...sortedOffers.map((offer) => offer.spotCode)]);

  return (
    <>
      <SectionHeader title={t('profile.offers.title')} />
      {sortedOffers.length === 0 ? (
        <EmptyState
          isCompact
          icon="pricetags-outline"
          title={t('profile.offers.emptyTitle')}
          message={t('profile.offers.emptyMessage')}
        />
      ) : (
        <Stack role="radiogroup" aria-label={t('profile.offers.title')} gap="md">
          {sortedOffers.map((offer) => (
            <OfferCard
              key={offer.id}
              offer={offer}
              isSelected={offer === selectedOffer}
              isSpotShown={spotCodes.size > 1}
              onPress={() => selectOffer(offer.id)}
            />
          ))}
        </Stack>
      )}
    </>
  );
}
