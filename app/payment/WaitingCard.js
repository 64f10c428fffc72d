import { ActivityIndicator } from 'react-native';

import { Banner, Card, EmptyState, Row, Text } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useTheme } from '../../context/ThemeContext';

export function WaitingCard({ payment: { method, amountEgp }, hasPollFailed }) {
  const { colors } = useTheme();
  const { t, formatMoney } = useLocalization();

  return (
    <Card padding="sm">
      <EmptyState
        isCompact
        icon={method === 'card' ? 'card-outline' : 'phone-portrait-outline'}
        title={t(`payment.waiting.${method}.title`)}
        message={t(`payment.waiting.${method}.message`, { amount: formatMoney(amountEgp) })}
      >
        <Row gap="sm">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text aria-live="polite" variant="label" weight="medium" color="primary">
            {t('payment.waiting.status')}
          </Text>
        </Row>
      </EmptyState>
      {hasPollFailed ? <Banner tone="warning" message={t('payment.waiting.checkFailed')} /> : null}
    </Card>
  );
}
