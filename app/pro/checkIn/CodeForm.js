import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { Banner, Card, Text, TextField } from '../../../components';
import { TYPOGRAPHY } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { checkInCodeSchema } from '../../../functions/domain/schemas/bookings';
import { useForm } from '../../../hooks/useForm';
import { ActionButton } from '../../shared/ActionButton';
import { describeFailure } from './describeFailure';

const codeFormSchema = object({ checkInCode: checkInCodeSchema.required() });

function FailureBanner({ error }) {
  const { icon, tone, title, message } = describeFailure(error, useLocalization());
  return <Banner icon={icon} tone={tone} title={title} message={message} />;
}

export function CodeForm({ error, onSubmit }) {
  const { t } = useLocalization();
  const form = useForm({ schema: codeFormSchema, initialValues: { checkInCode: '' }, onSubmit });

  return (
    <Card gap="md">
      <Text role="heading" variant="heading">
        {t('checkIn.code.title')}
      </Text>
      <TextField
        label={t('checkIn.code.label')}
        hint={t('checkIn.code.hint')}
        isLtr
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        keyboardType="ascii-capable"
        returnKeyType="go"
        onSubmitEditing={form.submission.disabledReason ? undefined : form.submitForm}
        inputStyle={styles.code}
        {...form.getTextFieldProps('checkInCode')}
      />
      {error ? <FailureBanner error={error} /> : null}
      <ActionButton action={form.submission} label={t('checkIn.title')} onPress={form.submitForm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { ...TYPOGRAPHY.title, minHeight: 44, letterSpacing: 6 },
});
