import { useState } from 'react';

import { OptionSheet, SelectField } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { getRescheduledPrice } from '../../../functions/domain/pricing';

/** Chooses which of `offers` to move `booking` to. Each shows the total that the booking would have. */
export function OfferField({ booking, offers, selectedOffer, onSelect }) {
  const { t, formatDetails, formatDuration, formatMoney } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);

  function describeOffer(offer) {
    const { totalEgp } = getRescheduledPrice({ booking, offer });
    return formatDetails([
      t(`catalog.spots.${offer.spotCode}`),
      formatDuration(offer.durationMin),
      formatMoney(totalEgp),
    ]);
  }

  return (
    <>
      <SelectField
        label={t('bookings.move.offer')}
        value={selectedOffer.title}
        subtitle={describeOffer(selectedOffer)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('bookings.move.offer')}
        options={offers.map((offer) => ({ value: offer.id, label: offer.title, subtitle: describeOffer(offer) }))}
        value={selectedOffer.id}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
