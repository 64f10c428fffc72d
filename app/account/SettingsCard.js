import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListCard, ListRow, OptionSheet } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { usePreferences } from '../../context/StoresContext';
import { LANGUAGE_ENDONYMS } from '../../functions/domain/catalog';
import { LanguageSheet } from '../shared/LanguageSheet';

const APPEARANCE_ICONS = { system: 'contrast-outline', light: 'sunny-outline', dark: 'moon-outline' };

export function SettingsCard() {
  const { navigate } = useNavigation();
  const { role } = useAuth();
  const { t, locale } = useLocalization();
  const { appearance, setPreferences } = usePreferences();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const appearanceOptions = Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`account.appearances.${value}`),
  }));

  return (
    <>
      <ListCard>
        <ListRow
          icon="language-outline"
          title={t('account.language')}
          subtitle={LANGUAGE_ENDONYMS[locale]}
          onPress={() => setOpenSheetName('language')}
        />
        <ListRow
          icon={APPEARANCE_ICONS[appearance]}
          title={t('account.appearance')}
          subtitle={t(`account.appearances.${appearance}`)}
          onPress={() => setOpenSheetName('appearance')}
        />
        {role === 'rider' ? (
          <ListRow
            icon="hourglass-outline"
            title={t('account.waitlists.title')}
            onPress={() => navigate('Waitlists')}
          />
        ) : null}
        {role === 'rider' || role === 'pro' ? (
          <ListRow icon="ban-outline" title={t('account.blocked.title')} onPress={() => navigate('BlockedUsers')} />
        ) : null}
      </ListCard>
      <LanguageSheet isVisible={openSheetName === 'language'} onClose={closeSheet} />
      <OptionSheet
        isVisible={openSheetName === 'appearance'}
        title={t('account.appearance')}
        options={appearanceOptions}
        value={appearance}
        onSelect={(value) => setPreferences({ appearance: value })}
        onClose={closeSheet}
      />
    </>
  );
}
