import { RadioCard, Stack } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { POLICIES } from '../../../functions/domain/catalog';
import { FormSection } from './FormSection';

export function PolicySection({ form }) {
  const { t } = useLocalization();
  return (
    <FormSection title={t('offers.fields.policy')} hint={t('offers.editor.policyHint')}>
      <Stack role="radiogroup" aria-label={t('offers.fields.policy')} gap="sm">
        {POLICIES.map((policy) => (
          <RadioCard
            key={policy}
            title={t(`catalog.policies.${policy}`)}
            subtitle={t(`catalog.policyTerms.${policy}`)}
            isSelected={form.values.policy === policy}
            onPress={() => form.setFieldValue('policy', policy)}
          />
        ))}
      </Stack>
    </FormSection>
  );
}
