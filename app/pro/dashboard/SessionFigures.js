import { StyleSheet } from 'react-native';

import { Row, Stack, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

function Figure({ value, label }) {
  const { formatNumber } = useLocalization();
  return (
    <Stack accessible style={styles.figure}>
      <Text variant="heading" align="center">
        {formatNumber(value)}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
    </Stack>
  );
}

export function SessionFigures({ sessionCount, riderCount, cashToCollectEgp }) {
  const { t } = useLocalization();
  return (
    <Row gap="sm" align="start">
      <Figure value={sessionCount} label={t('dashboard.figures.sessions', { count: sessionCount })} />
      <Figure value={riderCount} label={t('dashboard.figures.riders', { count: riderCount })} />
      <Figure value={cashToCollectEgp} label={t('dashboard.figures.cashToCollect')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, minWidth: '26%' },
});
