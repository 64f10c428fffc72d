import { Banner, Stepper } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { getIsoWeekday } from '../../../functions/domain/coastTime';
import { MAX_DAYS_AHEAD } from '../../../functions/domain/limits';
import { ActionButton } from '../../shared/ActionButton';
import { FormSheet } from '../../shared/FormSheet';
import { OfferSelectField } from './OfferSelectField';
import { PlanningRangeField } from './PlanningRangeField';
import { StartTimesField } from './StartTimesField';
import { useSlotPatternForm } from './useSlotPatternForm';
import { WeekdayField } from './WeekdayField';

function SkippedSlotBanners({ provider, expansion: { awayCount, pastCount } }) {
  const { t, formatDateRange } = useLocalization();
  return (
    <>
      {awayCount > 0 ? (
        <Banner
          tone="warning"
          icon="airplane-outline"
          message={t('calendar.add.skippedAway', {
            count: awayCount,
            period: formatDateRange(provider.awayFrom, provider.awayUntil),
          })}
        />
      ) : null}
      {pastCount > 0 ? (
        <Banner tone="warning" icon="time-outline" message={t('calendar.add.skippedPast', { count: pastCount })} />
      ) : null}
    </>
  );
}

export function AddSlotsSheet({ provider, offers, initialDate, now, onDone, onClose }) {
  const { t } = useLocalization();
  const activeOffers = offers.filter(({ active }) => active);
  const { form, expansion, disabledReason } = useSlotPatternForm({
    provider,
    initialOffer: activeOffers[0],
    initialDate,
    now,
    onDone,
  });
  const { values } = form;
  const slotCount = expansion.occurrences.length;
  const getMaxRiders = (offerId) => offers.find(({ id }) => id === offerId).maxRiders;
  // A single date needs no weekdays, unless an earlier choice of them excludes it.
  const hasWeekdayField =
    values.fromDate < values.toDate || !values.isoWeekdays.includes(getIsoWeekday(values.fromDate));

  const submitButton = (
    <ActionButton
      action={form.submission}
      label={slotCount > 0 ? t('calendar.add.confirm', { count: slotCount }) : t('calendar.add.title')}
      disabledReason={disabledReason}
      onPress={form.submitForm}
    />
  );

  return (
    <FormSheet form={form} title={t('calendar.add.title')} footer={submitButton} onClose={onClose}>
      <OfferSelectField
        offers={activeOffers}
        value={values.offerId}
        onChange={(offerId) => form.setValues({ ...values, offerId, capacity: getMaxRiders(offerId) })}
      />
      <PlanningRangeField
        provider={provider}
        now={now}
        hint={t('calendar.add.datesHint', { limit: MAX_DAYS_AHEAD })}
        value={{ fromDate: values.fromDate, toDate: values.toDate }}
        onChange={(range) => form.setValues({ ...values, ...range })}
      />
      {hasWeekdayField ? <WeekdayField {...form.getChoiceProps('isoWeekdays')} /> : null}
      <StartTimesField {...form.getChoiceProps('startTimes')} />
      <Stepper
        label={t('calendar.add.capacity')}
        max={getMaxRiders(values.offerId)}
        {...form.getChoiceProps('capacity')}
      />
      <SkippedSlotBanners provider={provider} expansion={expansion} />
    </FormSheet>
  );
}
