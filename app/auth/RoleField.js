import { FieldMessage, RadioCard, Stack, Text } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { SIGN_UP_ROLES } from '../../functions/domain/catalog';

const ROLE_ICONS = { rider: 'sunny-outline', pro: 'school-outline' };

export function RoleField({ form }) {
  const { t } = useLocalization();
  return (
    <Stack role="radiogroup" aria-label={t('auth.roleLabel')} gap="sm">
      <Text variant="subheading">{t('auth.roleLabel')}</Text>
      {SIGN_UP_ROLES.map((role) => (
        <RadioCard
          key={role}
          icon={ROLE_ICONS[role]}
          title={t(`auth.roles.${role}`)}
          subtitle={t(`auth.roleDescriptions.${role}`)}
          isSelected={form.values.role === role}
          onPress={() => form.setFieldValue('role', role)}
        />
      ))}
      <FieldMessage hint={t('auth.roleHint')} />
    </Stack>
  );
}
