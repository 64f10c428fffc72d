import { useState } from 'react';

import { AsyncList, Banner, Button, EmptyState, Header } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { AppScreen } from '../../shared/AppScreen';
import { useOwnProvider } from '../useOwnProvider';
import { OfferActivationSheet } from './OfferActivationSheet';
import { OfferMenu } from './OfferMenu';
import { OwnOfferCard } from './OwnOfferCard';
import { useOwnOffers } from './useOwnOffers';

export function OffersScreen({ navigation }) {
  const { t } = useLocalization();
  const offlineReason = useOfflineReason();
  const offers = useOwnOffers();
  const { data: provider } = useOwnProvider();
  const [menuOffer, setMenuOffer] = useState(null);
  const [activationChange, setActivationChange] = useState(null);
  const hasOffers = offers.data.length > 0;
  const isHidden = hasOffers && provider && provider.verificationStatus !== 'verified';
  const createAction = {
    icon: 'add',
    disabledReason: offlineReason,
    onPress: () => navigation.navigate('OfferEditor'),
  };

  return (
    <AppScreen
      header={<Header isLarge title={t('common.tabs.offers')} />}
      footer={hasOffers ? <Button label={t('offers.create')} {...createAction} /> : null}
      isScrollable={false}
    >
      <AsyncList
        state={offers}
        header={isHidden ? <Banner icon="eye-off-outline" message={t('offers.hiddenUntilVerified')} /> : null}
        empty={
          <EmptyState
            icon="pricetags-outline"
            title={t('offers.empty.title')}
            message={t('offers.empty.message')}
            action={{ label: t('offers.empty.action'), ...createAction }}
          />
        }
        renderItem={({ item }) => <OwnOfferCard offer={item} onOpenMenu={setMenuOffer} />}
      />
      {menuOffer ? (
        <OfferMenu offer={menuOffer} onChangeActivation={setActivationChange} onClose={() => setMenuOffer(null)} />
      ) : null}
      {activationChange ? (
        <OfferActivationSheet {...activationChange} offers={offers.data} onClose={() => setActivationChange(null)} />
      ) : null}
    </AppScreen>
  );
}
