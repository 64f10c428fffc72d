import { Header, ListCard, ListRow, SectionHeader } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { AppScreen } from '../shared/AppScreen';
import { BusinessLinks } from './BusinessLinks';
import { GuestCard } from './GuestCard';
import { IdentityCard } from './IdentityCard';
import { SettingsCard } from './SettingsCard';
import { SignOutRow } from './SignOutRow';
import { SupportLinks } from './SupportLinks';

export function AccountScreen({ navigation }) {
  const { role } = useAuth();
  const { t } = useLocalization();

  return (
    <AppScreen header={<Header isLarge title={t('common.tabs.account')} />}>
      {role ? <IdentityCard /> : <GuestCard />}
      {role === 'pro' ? (
        <>
          <SectionHeader title={t('account.sections.business')} />
          <BusinessLinks />
        </>
      ) : null}
      <SectionHeader title={t('account.sections.settings')} />
      <SettingsCard />
      <SectionHeader title={t('account.sections.support')} />
      <SupportLinks>
        <ListRow icon="help-buoy-outline" title={t('account.help.title')} onPress={() => navigation.navigate('Help')} />
      </SupportLinks>
      {role ? (
        <ListCard>
          <SignOutRow />
          <ListRow
            isDanger
            icon="trash-outline"
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      ) : null}
    </AppScreen>
  );
}
