import { TextField } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';

export function NameField({ form, ...fieldProps }) {
  const { t } = useLocalization();
  return (
    <TextField
      label={t('auth.name')}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...form.getTextFieldProps('name')}
      {...fieldProps}
    />
  );
}
