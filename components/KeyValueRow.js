import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../constants/theme';
import { Row } from './Row';
import { Text } from './Text';

export function KeyValueRow({ label, value, isEmphasized }) {
  return (
    <Row accessible gap="lg" justify="between" style={styles.row}>
      <Text variant="label" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant={isEmphasized ? 'subheading' : 'body'} align="end">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.sm },
  label: { flexShrink: 0, maxWidth: '55%' },
});
