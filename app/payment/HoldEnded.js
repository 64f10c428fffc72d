import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';

export function HoldEnded({ booking: { providerId, offerId, date, riders, refundEgp, refundStatus } }) {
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
          message={t('payment.expired.message')}
        />
      )}
    </AppScreen>
  );
}
