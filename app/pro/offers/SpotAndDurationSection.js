import { Card, ChipGroup, Divider, KeyValueRow, ListCard, Stepper } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { DURATION_MIN_RANGE } from '../../../functions/domain/limits';
import { SPOT_CODES } from '../../../functions/domain/spots';
import { FormSection } from './FormSection';

const DURATION_STEP_MIN = 15;

export function SpotAndDurationSection({ form, isLocked }) {
  const { t, formatDuration } = useLocalization();
  const { values } = form;

  /** Clears the pin, which belongs to the previous spot. */
  function selectSpot(spotCode) {
    if (spotCode === values.spotCode) return;
    form.setValues({ ...values, spotCode, meetingPoint: { ...values.meetingPoint, lat: null, lng: null } });
  }

  if (isLocked) {
    return (
      <FormSection title={t('offers.editor.spotAndDuration')} hint={t('offers.editor.fixed')}>
        <ListCard>
          <KeyValueRow label={t('offers.fields.spotCode')} value={t(`catalog.spots.${values.spotCode}`)} />
          <KeyValueRow label={t('offers.fields.durationMin')} value={formatDuration(values.durationMin)} />
        </ListCard>
      </FormSection>
    );
  }

  return (
    <FormSection title={t('offers.editor.spotAndDuration')} hint={t('offers.editor.fixedOnSave')}>
      <Card gap="md">
        <ChipGroup
          label={t('offers.fields.spotCode')}
          options={SPOT_CODES.map((code) => ({ value: code, label: t(`catalog.spots.${code}`) }))}
          {...form.getChoiceProps('spotCode')}
          onChange={selectSpot}
        />
        <Divider />
        <Stepper
          label={t('offers.fields.durationMin')}
          step={DURATION_STEP_MIN}
          // Always in minutes: a label of changing width would move the buttons between taps.
          formatValue={(minutes) => t('common.minutes', { minutes })}
          {...DURATION_MIN_RANGE}
          {...form.getChoiceProps('durationMin')}
        />
      </Card>
    </FormSection>
  );
}
