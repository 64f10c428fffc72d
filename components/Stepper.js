import { StyleSheet } from 'react-native';

import { useLocalization } from '../context/LocalizationContext';
import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export function Stepper({ label, hint, error, value, onChange, min = 1, max, step = 1, formatValue = String }) {
  const { t } = useLocalization();
  return (
    <Row gap="sm">
      <Stack flex={1}>
        <Text variant="subheading">{label}</Text>
        <FieldMessage error={error} hint={hint} />
      </Stack>
      <IconButton
        variant="outline"
        icon="remove"
        label={t('components.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" variant="subheading" align="center" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        variant="outline"
        icon="add"
        label={t('components.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 28 },
});
