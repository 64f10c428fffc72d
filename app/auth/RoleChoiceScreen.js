import { Header, TextLink } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { registerUserSchema } from '../../functions/domain/schemas/accounts';
import { useForm } from '../../hooks/useForm';
import { NameField } from '../shared/NameField';
import { AuthFormLayout } from './AuthFormLayout';
import { ConsentNote } from './ConsentNote';
import { RoleField } from './RoleField';

/** Registers a signed-in user who has no role: after a first social sign-in or an interrupted sign-up. */
export function RoleChoiceScreen() {
  const { api } = useServices();
  const { email, suggestedName } = useAuth();
  const { t, locale } = useLocalization();
  const form = useForm({
    schema: registerUserSchema,
    initialValues: { role: 'rider', name: suggestedName ?? '', locale },
    onSubmit: (registration) => api.registerUser(registration),
  });

  return (
    <AuthFormLayout
      header={
        <Header subtitle={email} trailing={<TextLink label={t('account.signOut.action')} onPress={api.signOut} />} />
      }
      title={t('auth.roleChoice.title')}
      subtitle={t('auth.roleChoice.subtitle')}
      form={form}
      submitLabel={t('auth.signUp.submit')}
    >
      <RoleField form={form} />
      <NameField form={form} returnKeyType="done" />
      <ConsentNote />
    </AuthFormLayout>
  );
}
