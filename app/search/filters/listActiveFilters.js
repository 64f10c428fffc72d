import { DEFAULT_FILTERS } from '../../../functions/domain/search';

function formatPriceRange({ minPriceEgp, maxPriceEgp }, { t, formatMoney }) {
  if (maxPriceEgp === null) return t('search.filters.priceFrom', { price: formatMoney(minPriceEgp) });
  if (minPriceEgp === null) return t('search.filters.priceUpTo', { price: formatMoney(maxPriceEgp) });
  return t('search.filters.priceRange', { minPrice: formatMoney(minPriceEgp), maxPrice: formatMoney(maxPriceEgp) });
}

/** Returns `{ sectionName, label, resetValues }` per selected value. Merging `resetValues` into `filters` removes it. */
export function listActiveFilters(filters, localization) {
  const { t, formatDateRange } = localization;
  const { fromDate, toDate, riders, languages, level, minPriceEgp, maxPriceEgp, providerTypes } = filters;

  return [
    fromDate && {
      sectionName: 'dates',
      label: formatDateRange(fromDate, toDate),
      resetValues: { fromDate: null, toDate: null },
    },
    riders !== DEFAULT_FILTERS.riders && {
      sectionName: 'riders',
      label: t('common.riders', { count: riders }),
      resetValues: { riders: DEFAULT_FILTERS.riders },
    },
    ...languages.map((language) => ({
      sectionName: 'languages',
      label: t(`catalog.languages.${language}`),
      resetValues: { languages: languages.filter((other) => other !== language) },
    })),
    level && { sectionName: 'level', label: t(`catalog.levels.${level}`), resetValues: { level: null } },
    (minPriceEgp !== null || maxPriceEgp !== null) && {
      sectionName: 'price',
      label: formatPriceRange(filters, localization),
      resetValues: { minPriceEgp: null, maxPriceEgp: null },
    },
    ...providerTypes.map((type) => ({
      sectionName: 'providerTypes',
      label: t(`catalog.providerTypes.${type}`),
      resetValues: { providerTypes: providerTypes.filter((other) => other !== type) },
    })),
  ].filter(Boolean);
}
