import { useNavigation } from '@react-navigation/native';

import { AsyncContent, Card, KeyValueRow, ListCard } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { registerUserSchema } from '../../functions/domain/schemas/accounts';
import { useForm } from '../../hooks/useForm';
import { ActionButton } from '../shared/ActionButton';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { NameField } from '../shared/NameField';
import { PhotoField } from '../shared/PhotoField';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';
import { useUserQuery } from './useUserQuery';

const nameSchema = registerUserSchema.pick(['name']);

function AccountForm({ header, user }) {
  const navigation = useNavigation();
  const { api, device } = useServices();
  const { email } = useAuth();
  const { t } = useLocalization();
  const form = useForm({
    schema: nameSchema,
    initialValues: { name: user.name },
    async onSubmit(values) {
      await api.updateUser(values);
      device.haptics.notifySuccess();
      navigation.goBack();
    },
  });

  return (
    <AppScreen
      header={header}
      footer={<ActionButton action={form.submission} label={t('common.save')} onPress={form.submitForm} />}
    >
      <Card>
        <PhotoField name={user.name} photoUrl={user.photoUrl} />
      </Card>
      <NameField form={form} hint={t(`account.edit.nameHints.${user.role}`)} returnKeyType="done" />
      {email ? (
        <ListCard>
          <KeyValueRow label={t('auth.email')} value={email} />
        </ListCard>
      ) : null}
      <UnsavedChangesGuard form={form} />
    </AppScreen>
  );
}

export function EditAccountScreen() {
  const { t } = useLocalization();
  const userQuery = useUserQuery();
  const header = <BackHeader title={t('account.edit.title')} />;

  if (userQuery.data) return <AccountForm header={header} user={userQuery.data} />;
  return (
    <AppScreen header={header}>
      <AsyncContent state={userQuery}>{() => null}</AsyncContent>
    </AppScreen>
  );
}
