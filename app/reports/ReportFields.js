import { RadioCard, Stack, TextField } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { MAX_REPORT_TEXT_LENGTH, REPORT_CATEGORIES } from '../../functions/domain/reports';

export function ReportFields({ form }) {
  const { t } = useLocalization();

  return (
    <Stack role="radiogroup" gap="sm">
      {REPORT_CATEGORIES[form.values.targetType].map((category) => (
        <RadioCard
          key={category}
          title={t(`reports.categories.${category}`)}
          isSelected={category === form.values.category}
          onPress={() => form.setFieldValue('category', category)}
        >
          <TextField
            multiline
            autoFocus={category === 'other'}
            label={category === 'other' ? t('reports.details') : t('reports.optionalDetails')}
            characterLimit={MAX_REPORT_TEXT_LENGTH}
            {...form.getTextFieldProps('details')}
          />
        </RadioCard>
      ))}
    </Stack>
  );
}
