import { useNavigation } from '@react-navigation/native';

import { KeyValueRow, ListCard, SectionHeader } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

export function ProviderFacts({ provider }) {
  const navigation = useNavigation();
  const { t, formatList, formatDateWithYear } = useLocalization();
  const spotNames = formatList(provider.spots.map((code) => t(`catalog.spots.${code}`)));
  const languageNames = formatList(provider.languages.map((code) => t(`catalog.languages.${code}`)));
  const profileLink = {
    label: t('verifier.profile.open'),
    onPress: () => navigation.navigate('ProviderProfile', { providerId: provider.id }),
  };

  return (
    <>
      <SectionHeader
        title={t('verifier.profile.title')}
        action={provider.verificationStatus === 'verified' ? profileLink : undefined}
      />
      <ListCard>
        <KeyValueRow label={t('verifier.profile.name')} value={provider.displayName} />
        <KeyValueRow label={t('verifier.profile.spots')} value={spotNames || t('verifier.profile.notSet')} />
        <KeyValueRow label={t('verifier.profile.languages')} value={languageNames || t('verifier.profile.notSet')} />
        <KeyValueRow label={t('verifier.profile.joined')} value={formatDateWithYear(provider.createdAt)} />
      </ListCard>
    </>
  );
}
