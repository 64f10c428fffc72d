import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, FieldMessage, Row, Stack, Text } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';

const DEFAULT_START_TIME = '10:00';

export function StartTimesField({ value, error, onChange }) {
  const { TimePicker } = useServices().device;
  const { t } = useLocalization();
  const { isDark } = useTheme();
  const [isPicking, setIsPicking] = useState(false);

  function addTime(time) {
    setIsPicking(false);
    onChange([...new Set([...value, time])].sort());
  }

  return (
    <Stack gap="xs">
      <Row align="baseline" isWrapping style={styles.row}>
        <Text variant="subheading">{t('calendar.add.startTimes')}</Text>
        <Text variant="caption" color="textMuted">
          {t('common.egyptTime')}
        </Text>
      </Row>
      <Row isWrapping style={styles.row}>
        {value.map((time) => (
          <Chip key={time} label={time} onRemove={() => onChange(value.filter((other) => other !== time))} />
        ))}
        <Chip icon="add" label={t('calendar.add.addTime')} onPress={() => setIsPicking(true)} />
      </Row>
      <TimePicker
        isVisible={isPicking}
        value={value.at(-1) ?? DEFAULT_START_TIME}
        isDark={isDark}
        accessibilityLabel={t('calendar.add.startTime')}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onConfirm={addTime}
        onCancel={() => setIsPicking(false)}
      />
      <FieldMessage error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.sm },
});
