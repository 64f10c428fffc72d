import { IconTile, ListCard, ListRow, SectionHeader } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';

const PERSONAL_DATA = { name: 'personalData', icon: 'trash-outline', tone: 'danger' };
const RECORDS = { name: 'records', icon: 'receipt-outline', tone: 'neutral' };

const CONSEQUENCES_BY_ROLE = {
  rider: [PERSONAL_DATA, { name: 'riderBookings', icon: 'calendar-outline', tone: 'warning' }, RECORDS],
  pro: [
    PERSONAL_DATA,
    { name: 'proProfile', icon: 'eye-off-outline', tone: 'danger' },
    { name: 'proBookings', icon: 'calendar-outline', tone: 'warning' },
    RECORDS,
  ],
  verifier: [PERSONAL_DATA, { name: 'decisions', icon: 'shield-checkmark-outline', tone: 'neutral' }],
};

export function DeletionConsequences() {
  const { role } = useAuth();
  const { t } = useLocalization();

  return (
    <>
      <SectionHeader title={t('account.deletion.heading')} />
      <ListCard>
        {CONSEQUENCES_BY_ROLE[role].map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} size={36} />}
            title={t(`account.deletion.consequenceTitles.${name}`)}
            subtitle={t(`account.deletion.consequenceDetails.${name}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
