import { StyleSheet } from 'react-native';

import { ChipGroup, DateRangeField, Row, Stack, Stepper, Text, TextField } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { LANGUAGE_ENDONYMS, LANGUAGES, LEVELS, PROVIDER_TYPES } from '../../../functions/domain/catalog';
import { addDaysToDate, getCoastDate } from '../../../functions/domain/coastTime';
import { MAX_DAYS_AHEAD, RIDER_COUNT_RANGE } from '../../../functions/domain/limits';
import { useNow } from '../../../hooks/useNow';

function DatesSection({ form, isOnlySection }) {
  const { t } = useLocalization();
  const today = getCoastDate(useNow());
  const { fromDate, toDate } = form.values;
  return (
    <DateRangeField
      isInitiallyExpanded={isOnlySection}
      placeholder={t('search.filters.anyDates')}
      today={today}
      maxDate={addDaysToDate(today, MAX_DAYS_AHEAD)}
      value={fromDate && { fromDate, toDate }}
      onChange={(dateRange) => form.setValues({ ...form.values, ...dateRange })}
    />
  );
}

function RidersSection({ form }) {
  const { t } = useLocalization();
  return <Stepper label={t('search.filters.riders')} max={RIDER_COUNT_RANGE.max} {...form.getChoiceProps('riders')} />;
}

function LevelSection({ form }) {
  const { t } = useLocalization();
  return (
    <ChipGroup
      label={t('search.filters.names.level')}
      options={LEVELS.map((value) => ({ value, label: t(`catalog.levels.${value}`) }))}
      value={form.values.level}
      onChange={(level) => form.setFieldValue('level', level === form.values.level ? null : level)}
    />
  );
}

function LanguagesSection({ form }) {
  const { t } = useLocalization();
  return (
    <ChipGroup
      isMultiple
      label={t('search.filters.languages')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_ENDONYMS[value] }))}
      {...form.getChoiceProps('languages')}
    />
  );
}

function PriceSection({ form }) {
  const { t } = useLocalization();
  const fieldProps = {
    isLtr: true,
    inputMode: 'numeric',
    enterKeyHint: 'done',
    placeholder: t('search.filters.noPriceLimit'),
    style: styles.priceField,
  };
  return (
    <Stack gap="sm">
      <Text variant="subheading">{t('search.filters.price')}</Text>
      <Row gap="md" align="start">
        <TextField label={t('search.filters.minPrice')} {...fieldProps} {...form.getTextFieldProps('minPriceEgp')} />
        <TextField label={t('search.filters.maxPrice')} {...fieldProps} {...form.getTextFieldProps('maxPriceEgp')} />
      </Row>
    </Stack>
  );
}

function ProviderTypesSection({ form }) {
  const { t } = useLocalization();
  return (
    <ChipGroup
      isMultiple
      label={t('search.filters.providerTypes')}
      options={PROVIDER_TYPES.map((value) => ({ value, label: t(`catalog.providerTypes.${value}`) }))}
      {...form.getChoiceProps('providerTypes')}
    />
  );
}

/** The filter sheet's sections by name, in display order. */
export const FILTER_SECTIONS = {
  dates: DatesSection,
  riders: RidersSection,
  level: LevelSection,
  languages: LanguagesSection,
  price: PriceSection,
  providerTypes: ProviderTypesSection,
};

const styles = StyleSheet.create({
  priceField: { flex: 1 },
});
