import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Card, ChipGroup, Divider, Stepper, SwitchRow, TextField } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { LANGUAGES, LEVELS } from '../../../functions/domain/catalog';
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH, RIDER_COUNT_RANGE } from '../../../functions/domain/limits';

export function LessonFields({ form }) {
  const { t } = useLocalization();
  const descriptionRef = useRef(null);

  return (
    <>
      <TextField
        label={t('offers.fields.title')}
        placeholder={t('offers.editor.titlePlaceholder')}
        characterLimit={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionRef.current.focus()}
        {...form.getTextFieldProps('title')}
      />
      <TextField
        ref={descriptionRef}
        multiline
        label={t('offers.fields.description')}
        placeholder={t('offers.editor.descriptionPlaceholder')}
        characterLimit={MAX_LONG_TEXT_LENGTH}
        {...form.getTextFieldProps('description')}
      />
      <Card gap="md">
        <ChipGroup
          label={t('offers.fields.level')}
          options={LEVELS.map((level) => ({ value: level, label: t(`catalog.levels.${level}`) }))}
          {...form.getChoiceProps('level')}
        />
        <ChipGroup
          isMultiple
          label={t('offers.fields.languages')}
          options={LANGUAGES.map((code) => ({ value: code, label: t(`catalog.languages.${code}`) }))}
          {...form.getChoiceProps('languages')}
        />
      </Card>
      <Card gap="md">
        <Stepper
          label={t('offers.fields.maxRiders')}
          hint={t('offers.editor.maxRidersHint')}
          {...RIDER_COUNT_RANGE}
          {...form.getChoiceProps('maxRiders')}
        />
        <Divider />
        <SwitchRow
          title={t('offers.fields.gearIncluded')}
          subtitle={t('offers.editor.gearHint')}
          value={form.values.gearIncluded}
          onChange={(gearIncluded) => form.setFieldValue('gearIncluded', gearIncluded)}
          style={styles.switchRow}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingVertical: 0 },
});
