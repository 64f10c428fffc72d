import { useState } from 'react';

import { ListCard, SectionHeader, SegmentedControl } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { HelpTopic } from './HelpTopic';
import { SupportLinks } from './SupportLinks';

const TOPICS_BY_AUDIENCE = {
  rider: [
    { name: 'deposit', icon: 'cash-outline' },
    { name: 'policies', icon: 'refresh-outline', hasPolicyList: true },
    { name: 'weather', icon: 'cloudy-outline' },
    { name: 'tick', icon: 'checkmark-circle-outline' },
    { name: 'move', icon: 'swap-horizontal-outline' },
    { name: 'checkIn', icon: 'qr-code-outline' },
    { name: 'problem', icon: 'flag-outline' },
  ],
  pro: [
    { name: 'proVerification', icon: 'shield-checkmark-outline' },
    { name: 'proListing', icon: 'pricetags-outline' },
    { name: 'proCash', icon: 'cash-outline' },
    { name: 'proCheckIn', icon: 'scan-outline' },
    { name: 'proPolicies', icon: 'refresh-outline', hasPolicyList: true },
    { name: 'proWeather', icon: 'cloudy-outline' },
    { name: 'proMove', icon: 'swap-horizontal-outline' },
    { name: 'proAway', icon: 'airplane-outline' },
  ],
};

export function HelpScreen() {
  const { role } = useAuth();
  const { t } = useLocalization();
  const [audience, setAudience] = useState(role === 'pro' ? 'pro' : 'rider');
  const audienceOptions = Object.keys(TOPICS_BY_AUDIENCE).map((value) => ({
    value,
    label: t(`account.help.audiences.${value}`),
  }));

  return (
    <AppScreen header={<BackHeader title={t('account.help.title')} />}>
      <SegmentedControl options={audienceOptions} value={audience} onChange={setAudience} />
      <ListCard>
        {TOPICS_BY_AUDIENCE[audience].map((topic) => (
          <HelpTopic key={topic.name} {...topic} />
        ))}
      </ListCard>
      <SectionHeader title={t('account.help.moreHelp')} />
      <SupportLinks />
    </AppScreen>
  );
}
