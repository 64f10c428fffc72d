import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { useTheme } from '../context/ThemeContext';
import { DEPOSIT_PERCENT } from '../functions/domain/pricing';
import { Card } from './Card';
import { Row } from './Row';
import { Text } from './Text';

const CASH_PERCENT = 100 - DEPOSIT_PERCENT;

function PriceLine({ markerColor, amountEgp, weight, children }) {
  const { formatMoney } = useLocalization();
  return (
    <Row accessible gap="sm">
      {markerColor ? <View style={[styles.marker, { backgroundColor: markerColor }]} /> : null}
      <Row flex={1} isWrapping style={styles.description}>
        {children}
      </Row>
      <Text weight={weight} align="end">
        {formatMoney(amountEgp)}
      </Text>
    </Row>
  );
}

export function PricePanel({ priceEgp, riders, totalEgp, depositEgp, cashDueEgp }) {
  const { colors } = useTheme();
  const { t, formatMoney } = useLocalization();
  return (
    <Card gap="sm">
      <PriceLine amountEgp={totalEgp} weight="medium">
        <Text weight="medium">{t('components.price.total')}</Text>
        <Text variant="caption" color="textMuted">{`${riders} × ${formatMoney(priceEgp)}`}</Text>
      </PriceLine>
      <Row gap="xs">
        <View style={[styles.segment, { flex: DEPOSIT_PERCENT, backgroundColor: colors.primary }]} />
        <View style={[styles.segment, { flex: CASH_PERCENT, backgroundColor: colors.accent }]} />
      </Row>
      <PriceLine markerColor={colors.primary} amountEgp={depositEgp} weight="medium">
        <Text>{t('components.price.deposit', { percent: DEPOSIT_PERCENT })}</Text>
      </PriceLine>
      <PriceLine markerColor={colors.accent} amountEgp={cashDueEgp}>
        <Text>{t('components.price.cash', { percent: CASH_PERCENT })}</Text>
      </PriceLine>
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { columnGap: SPACING.sm },
  marker: { width: 10, height: 10, borderRadius: RADII.pill },
  segment: { height: 8, borderRadius: RADII.pill },
});
