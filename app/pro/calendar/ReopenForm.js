import { Banner } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { isAwayOnDate } from '../../../functions/domain/availability';
import { getCoastTime, getIsoWeekday } from '../../../functions/domain/coastTime';
import { ActionButton } from '../../shared/ActionButton';

/** Creating a closed slot again reopens it. `update` is SlotSheet's action. */
export function ReopenForm({ provider, slot: { offer, date, start }, update }) {
  const { t } = useLocalization();
  const pattern = {
    offerId: offer.id,
    fromDate: date,
    toDate: date,
    isoWeekdays: [getIsoWeekday(date)],
    startTimes: [getCoastTime(start)],
    capacity: offer.maxRiders,
  };

  return (
    <>
      <Banner tone="neutral" icon="cloud-outline" message={t('calendar.slot.closedMessage')} />
      <ActionButton
        action={update}
        label={t('calendar.slot.reopen', { count: pattern.capacity })}
        disabledReason={isAwayOnDate(provider, date) ? t('calendar.slot.reopenWhileAway') : null}
        onPress={() => update.run('createSlots', pattern, t('calendar.slot.reopened'))}
      />
    </>
  );
}
