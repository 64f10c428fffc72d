import { TextField } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';

/** iOS saves and fills a password together with the field whose content type is 'username'. */
export function EmailField({ form, ...fieldProps }) {
  const { t } = useLocalization();
  return (
    <TextField
      isLtr
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...form.getTextFieldProps('email')}
      {...fieldProps}
    />
  );
}
