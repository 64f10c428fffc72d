import { RadioCard, SectionHeader, Stack, TextField } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';

export function PaymentMethods({ form }) {
  const { t } = useLocalization();

  function getMethodProps(method) {
    return {
      title: t(`payment.methods.${method}.title`),
      subtitle: t(`payment.methods.${method}.subtitle`),
      isSelected: form.values.method === method,
      onPress: () => form.setFieldValue('method', method),
    };
  }

  return (
    <Stack role="radiogroup" aria-label={t('payment.payWith')} gap="md">
      <SectionHeader title={t('payment.payWith')} />
      <RadioCard icon="card-outline" {...getMethodProps('card')} />
      <RadioCard icon="phone-portrait-outline" {...getMethodProps('wallet')}>
        <TextField
          label={t('payment.walletPhone')}
          placeholder="010 1234 5678"
          isLtr
          autoFocus={form.values.walletPhone === ''}
          keyboardType="phone-pad"
          autoComplete="tel"
          returnKeyType="done"
          {...form.getTextFieldProps('walletPhone')}
        />
      </RadioCard>
    </Stack>
  );
}
