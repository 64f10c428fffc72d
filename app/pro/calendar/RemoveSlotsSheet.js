import { useState } from 'react';

import { AsyncContent, Banner } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';
import { OfferSelectField } from './OfferSelectField';
import { PlanningRangeField } from './PlanningRangeField';
import { useRemovableSlots } from './useRemovableSlots';

export function RemoveSlotsSheet({ provider, offers, initialDate, now, onDone, onClose }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const [range, setRange] = useState({ fromDate: initialDate, toDate: initialDate });
  const [offerId, setOfferId] = useState(null);
  const { state, slotIds, keptCount, disabledReason } = useRemovableSlots({
    providerId: provider.id,
    range,
    offerId,
    now,
  });
  const keptMessage = keptCount > 0 ? t('calendar.remove.kept', { count: keptCount }) : null;

  const removal = useAction(async () => {
    await api.callFunction('removeSlots', { slotIds });
    onDone({ title: t('calendar.remove.removed', { count: slotIds.length }), message: keptMessage });
  });

  return (
    <ActionConfirmationSheet
      action={removal}
      isDestructive
      title={t('calendar.remove.title')}
      message={t('calendar.remove.message')}
      confirmLabel={slotIds.length > 0 ? t('calendar.remove.confirm', { count: slotIds.length }) : t('common.remove')}
      disabledReason={removal.isRunning ? null : disabledReason}
      onClose={onClose}
    >
      <OfferSelectField hasAllOption offers={offers} value={offerId} onChange={setOfferId} />
      <PlanningRangeField provider={provider} now={now} value={range} onChange={setRange} />
      <AsyncContent isCompact state={state} skeleton={null}>
        {() => (keptMessage ? <Banner icon="people-outline" message={keptMessage} /> : null)}
      </AsyncContent>
    </ActionConfirmationSheet>
  );
}
