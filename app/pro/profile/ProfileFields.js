import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Card, ChipGroup, Stepper, TextField } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { LANGUAGES } from '../../../functions/domain/catalog';
import { INSTRUCTOR_COUNT_RANGE, MAX_LONG_TEXT_LENGTH } from '../../../functions/domain/limits';
import { SPOT_CODES } from '../../../functions/domain/spots';
import { ProviderTypeField } from './ProviderTypeField';

export function ProfileFields({ form, isTypeLocked }) {
  const { t } = useLocalization();
  const bioRef = useRef(null);

  return (
    <>
      <TextField
        label={t('profileEditor.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bioRef.current.focus()}
        {...form.getTextFieldProps('displayName')}
      />
      <TextField
        ref={bioRef}
        multiline
        label={t('profileEditor.bio')}
        placeholder={t('profileEditor.bioPlaceholder')}
        characterLimit={MAX_LONG_TEXT_LENGTH}
        inputStyle={styles.bio}
        {...form.getTextFieldProps('bio')}
      />
      <ProviderTypeField isLocked={isTypeLocked} {...form.getChoiceProps('type')} />
      {form.values.type === 'instructor' ? null : (
        <Card>
          <Stepper
            label={t('profileEditor.instructorCount')}
            hint={t('profileEditor.instructorCountHint')}
            {...INSTRUCTOR_COUNT_RANGE}
            {...form.getChoiceProps('instructorCount')}
          />
        </Card>
      )}
      <Card>
        <ChipGroup
          isMultiple
          label={t('profileEditor.spots')}
          options={SPOT_CODES.map((code) => ({ value: code, label: t(`catalog.spots.${code}`) }))}
          {...form.getChoiceProps('spots')}
        />
      </Card>
      <Card>
        <ChipGroup
          isMultiple
          label={t('profileEditor.languages')}
          options={LANGUAGES.map((code) => ({ value: code, label: t(`catalog.languages.${code}`) }))}
          {...form.getChoiceProps('languages')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  bio: { minHeight: 124 },
});
