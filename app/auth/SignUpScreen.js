import { useRef } from 'react';

import { Stack, TextField } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { MIN_PASSWORD_LENGTH, signUpSchema } from '../../functions/domain/schemas/accounts';
import { useForm } from '../../hooks/useForm';
import { NameField } from '../shared/NameField';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';
import { AuthFormLayout } from './AuthFormLayout';
import { AuthPrompt } from './AuthPrompt';
import { ConsentNote } from './ConsentNote';
import { EmailField } from './EmailField';
import { RoleField } from './RoleField';

export function SignUpScreen({ navigation }) {
  const { api } = useServices();
  const { t, locale } = useLocalization();
  const emailRef = useRef(null);
  const passwordRef = useRef(null);
  const form = useForm({
    schema: signUpSchema,
    initialValues: { role: 'rider', name: '', email: '', password: '' },
    onSubmit: (values) => api.signUp({ ...values, locale }),
  });

  return (
    <AuthFormLayout title={t('auth.signUp.title')} form={form} submitLabel={t('auth.signUp.submit')}>
      <RoleField form={form} />
      <NameField
        form={form}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current.focus()}
      />
      <EmailField
        ref={emailRef}
        form={form}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <TextField
        ref={passwordRef}
        isSecure
        label={t('auth.password')}
        hint={t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('password')}
      />
      <Stack>
        <ConsentNote />
        <AuthPrompt
          question={t('auth.signIn.prompt')}
          linkLabel={t('common.signIn')}
          onPress={() => navigation.navigate('SignIn', { email: form.values.email }, { pop: true })}
        />
      </Stack>
      <UnsavedChangesGuard form={form} />
    </AuthFormLayout>
  );
}
