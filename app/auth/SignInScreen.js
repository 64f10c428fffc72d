import { useRef } from 'react';

import { Divider, Row, TextField, TextLink } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { signInSchema } from '../../functions/domain/schemas/accounts';
import { useForm } from '../../hooks/useForm';
import { AuthFormLayout } from './AuthFormLayout';
import { AuthPrompt } from './AuthPrompt';
import { EmailField } from './EmailField';
import { useRoleChoiceRedirect } from './useRoleChoiceRedirect';

export function SignInScreen({ navigation, route }) {
  const { api, SignInShortcuts } = useServices();
  const { t } = useLocalization();
  const passwordRef = useRef(null);
  const form = useForm({
    schema: signInSchema,
    initialValues: { email: route.params?.email ?? '', password: '' },
    onSubmit: (credentials) => api.signIn(credentials),
  });
  useRoleChoiceRedirect();

  return (
    <AuthFormLayout
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
      form={form}
      submitLabel={t('common.signIn')}
    >
      <EmailField
        form={form}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <TextField
        ref={passwordRef}
        isSecure
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('password')}
      />
      <Row justify="end">
        <TextLink
          label={t('auth.signIn.forgotPassword')}
          onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
        />
      </Row>
      <Divider />
      <AuthPrompt
        question={t('auth.signUp.prompt')}
        linkLabel={t('auth.signUp.submit')}
        onPress={() => navigation.navigate('SignUp', undefined, { pop: true })}
      />
      {SignInShortcuts ? <SignInShortcuts /> : null}
    </AuthFormLayout>
  );
}
