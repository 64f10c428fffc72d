import { Button, FieldMessage, Sheet } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { priceRangeSchema } from '../../../functions/domain/schemas/search';
import { DEFAULT_FILTERS } from '../../../functions/domain/search';
import { useForm } from '../../../hooks/useForm';
import { useSearch } from '../SearchProvider';
import { useSearchResults } from '../useSearchResults';
import { FILTER_SECTIONS } from './filterSections';

function createFormValues(filters) {
  return { ...filters, minPriceEgp: String(filters.minPriceEgp ?? ''), maxPriceEgp: String(filters.maxPriceEgp ?? '') };
}

/**
 * Edits a draft of the filters, which the main button applies. It is mounted only while open, so closing discards the
 * draft. `sectionName` limits it to one key of FILTER_SECTIONS.
 */
export function FilterSheet({ sectionName, onApplied, onClose }) {
  const { t } = useLocalization();
  const { filters, setFilters, listingsQuery } = useSearch();
  const form = useForm({ schema: priceRangeSchema, initialValues: createFormValues(filters), onSubmit: applyFilters });
  const draftFilters = priceRangeSchema.isValidSync(form.values) ? priceRangeSchema.cast(form.values) : null;
  const { results } = useSearchResults(draftFilters ?? filters);
  const isCountKnown = draftFilters && listingsQuery.status === 'ready';
  const sections = Object.entries(FILTER_SECTIONS).filter(([name]) => !sectionName || name === sectionName);
  const clearAction = {
    label: t('search.filters.clearAll'),
    onPress: () => form.setValues(createFormValues(DEFAULT_FILTERS)),
  };

  function applyFilters(priceRange) {
    setFilters({ ...form.values, ...priceRange });
    onClose();
    onApplied?.();
  }

  return (
    <Sheet
      title={t('search.filters.title')}
      action={sectionName ? null : clearAction}
      onClose={onClose}
      footer={
        <>
          {/* In the full sheet, the price fields and their errors may be scrolled out of view. */}
          <FieldMessage error={form.hasSubmittedErrors && !sectionName ? t('search.filters.invalidPrice') : null} />
          <Button
            label={isCountKnown ? t('search.filters.showCount', { count: results.length }) : t('search.filters.show')}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {sections.map(([name, Section]) => (
        <Section key={name} form={form} isOnlySection={name === sectionName} />
      ))}
    </Sheet>
  );
}
