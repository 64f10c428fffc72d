import { useNavigation } from '@react-navigation/native';

import { OptionSheet } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

const OPERATION_ICONS = {
  duplicate: 'copy-outline',
  deactivate: 'pause-circle-outline',
  reactivate: 'play-circle-outline',
};

export function OfferMenu({ offer, onChangeActivation, onClose }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const options = ['duplicate', offer.active ? 'deactivate' : 'reactivate'].map((operation) => ({
    value: operation,
    icon: OPERATION_ICONS[operation],
    label: t(`offers.actions.${operation}`),
    subtitle: t(`offers.actionHints.${operation}`),
    isDanger: operation === 'deactivate',
  }));

  function startOperation(operation) {
    if (operation === 'edit') navigation.navigate('OfferEditor', { offerId: offer.id });
    else if (operation === 'duplicate') navigation.navigate('OfferEditor', { sourceOfferId: offer.id });
    else onChangeActivation({ operation, offer });
  }

  return (
    <OptionSheet
      title={offer.title}
      options={[{ value: 'edit', icon: 'create-outline', label: t('common.edit') }, ...options]}
      onSelect={startOperation}
      onClose={onClose}
    />
  );
}
