import { useState } from 'react';

import { IconButton } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { FilterSheet } from './FilterSheet';

export function FilterButton({ onApplied }) {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="soft"
        icon="options-outline"
        label={t('search.filters.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <FilterSheet onApplied={onApplied} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
