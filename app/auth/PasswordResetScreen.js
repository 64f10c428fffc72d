import { useState } from 'react';

import { EmptyState, TextLink } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { passwordResetSchema } from '../../functions/domain/schemas/accounts';
import { useForm } from '../../hooks/useForm';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { AuthFormLayout } from './AuthFormLayout';
import { EmailField } from './EmailField';

export function PasswordResetScreen({ navigation, route }) {
  const { api } = useServices();
  const { t, locale, isolateLtr } = useLocalization();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const form = useForm({
    schema: passwordResetSchema,
    initialValues: { email: route.params?.email ?? '' },
    async onSubmit({ email }) {
      await api.sendPasswordReset({ email, locale });
      setRecipientEmail(email);
    },
  });

  if (recipientEmail) {
    return (
      <AppScreen header={<BackHeader />}>
        <EmptyState
          icon="mail-outline"
          tone="success"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: isolateLtr(recipientEmail) })}
          action={{ label: t('auth.reset.backToSignIn'), onPress: navigation.goBack }}
        >
          <TextLink label={t('auth.reset.retry')} onPress={() => setRecipientEmail(null)} />
        </EmptyState>
      </AppScreen>
    );
  }

  return (
    <AuthFormLayout
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      form={form}
      submitLabel={t('auth.reset.submit')}
    >
      <EmailField form={form} returnKeyType="send" onSubmitEditing={form.submitForm} />
    </AuthFormLayout>
  );
}
