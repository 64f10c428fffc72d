import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Row, SelectField, Text, TextField } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';

export function CertificateFields({ form }) {
  const { DatePicker } = useServices().device;
  const { isDark } = useTheme();
  const { t, formatDateWithYear } = useLocalization();
  const numberRef = useRef(null);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { expiresOn } = form.values;

  function toggleDatePicker() {
    Keyboard.dismiss();
    setIsPickingDate(!isPickingDate);
  }

  function confirmDate(date) {
    setIsPickingDate(false);
    form.setFieldValue('expiresOn', date);
  }

  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('verifier.certificate.prompt')}
      </Text>
      <Row gap="sm" align="start">
        <TextField
          label={t('verifier.certificate.issuer')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => numberRef.current.focus()}
          style={styles.field}
          {...form.getTextFieldProps('issuer')}
        />
        <TextField
          ref={numberRef}
          isLtr
          label={t('verifier.certificate.number')}
          returnKeyType="done"
          style={styles.field}
          {...form.getTextFieldProps('number')}
        />
      </Row>
      <SelectField
        icon="calendar-outline"
        label={t('verifier.certificate.expiresOn')}
        placeholder={t('verifier.certificate.chooseDate')}
        value={expiresOn && formatDateWithYear(expiresOn)}
        error={form.getFieldError('expiresOn')}
        isExpanded={isPickingDate}
        onPress={toggleDatePicker}
      />
      <DatePicker
        isVisible={isPickingDate}
        value={expiresOn}
        isDark={isDark}
        accessibilityLabel={t('verifier.certificate.expiresOn')}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmDate}
        onCancel={() => setIsPickingDate(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
