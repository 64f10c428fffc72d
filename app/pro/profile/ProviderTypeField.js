import { Card, ChipGroup, Icon, ListCard, ListRow, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { PROVIDER_TYPES } from '../../../functions/domain/catalog';

export function ProviderTypeField({ value, onChange, isLocked, disabled, error }) {
  const { t } = useLocalization();

  if (isLocked) {
    return (
      <ListCard>
        <ListRow
          accessible
          title={t(`catalog.providerTypes.${value}`)}
          subtitle={t('profileEditor.typeLocked')}
          trailing={<Icon name="lock-closed-outline" color="textMuted" />}
        />
      </ListCard>
    );
  }

  return (
    <Card gap="xs">
      <ChipGroup
        label={t('profileEditor.type')}
        options={PROVIDER_TYPES.map((type) => ({ value: type, label: t(`catalog.providerTypes.${type}`) }))}
        value={value}
        onChange={onChange}
        disabled={disabled}
        error={error}
      />
      <Text variant="label">{t(`profileEditor.typeDescriptions.${value}`)}</Text>
      <Text variant="caption" color="textMuted">
        {t('profileEditor.typeHint')}
      </Text>
    </Card>
  );
}
