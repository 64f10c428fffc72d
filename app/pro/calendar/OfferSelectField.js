import { useState } from 'react';

import { OptionSheet, SelectField } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

/** `value` is the id of one of `offers`. With `hasAllOption` it may also be null, which stands for every offer. */
export function OfferSelectField({ offers, value, hasAllOption, onChange }) {
  const { t, formatDetails, formatDuration, formatMoney } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const offerOptions = offers.map(({ id, title, spotCode, durationMin, priceEgp }) => ({
    value: id,
    label: title,
    subtitle: formatDetails([t(`catalog.spots.${spotCode}`), formatDuration(durationMin), formatMoney(priceEgp)]),
  }));
  const options = hasAllOption
    ? [{ value: null, label: t('calendar.remove.allOffers') }, ...offerOptions]
    : offerOptions;
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <SelectField
        icon="pricetag-outline"
        placeholder={t('calendar.offer')}
        value={selectedOption?.label}
        subtitle={selectedOption?.subtitle}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('calendar.offer')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
