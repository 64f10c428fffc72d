import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';

const MESSAGE_KEYS_BY_CANCEL_REASON = { weather: 'errors.slot_closed', away: 'errors.provider_away' };

export function HoldEnded({ booking: { providerId, offerId, date, riders, cancelReason, refundEgp, refundStatus } }) {
  const navigation = useNavigation();
  const { t, formatMoney } = useLocalization();
  const openSlotPicker = () => navigation.popTo('SlotPicker', { providerId, offerId, date, riders });

  return (
    <AppScreen
      header={<BackHeader title={t('payment.title')} />}
      footer={providerId ? <Button label={t('payment.expired.action')} onPress={openSlotPicker} /> : null}
    >
      {refundStatus ? (
        <EmptyState
          icon="arrow-undo-outline"
          title={t('payment.returned.title')}
          message={t(`payment.returned.${refundStatus}`, { amount: formatMoney(refundEgp) })}
        />
      ) : (
        <EmptyState
          icon="hourglass-outline"
          tone="warning"
          title={t('payment.expired.title')}
          message={t(MESSAGE_KEYS_BY_CANCEL_REASON[cancelReason] ?? 'payment.expired.message')}
        />
      )}
    </AppScreen>
  );
}
