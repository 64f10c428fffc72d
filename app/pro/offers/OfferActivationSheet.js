import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';
import { useOfferLimitReason } from './useOfferLimitReason';

/** `operation` is 'deactivate' or 'reactivate'. */
export function OfferActivationSheet({ operation, offer, offers, onClose }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const isReactivation = operation === 'reactivate';
  const limitReason = useOfferLimitReason({ offers, offerId: offer.id, spotCode: offer.spotCode });
  const update = useAction(async () => {
    await api.saveOffer(offer.id, { active: isReactivation });
    onClose();
  });

  return (
    <ActionConfirmationSheet
      action={update}
      isDestructive={!isReactivation}
      title={t(`offers.confirmTitles.${operation}`)}
      message={t(`offers.confirmMessages.${operation}`, { title: offer.title })}
      confirmLabel={t(`offers.actions.${operation}`)}
      disabledReason={isReactivation ? limitReason : null}
      onClose={onClose}
    />
  );
}
