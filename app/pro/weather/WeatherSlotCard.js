import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Icon, ListCard, ListRow, Row, Text } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useBookingLabels } from '../../bookings/useBookingLabels';
import { CheckboxRow } from './CheckboxRow';

function EffectRow({ effect: { booking, outcome, refundEgp }, isSelected }) {
  const { t, formatDetails, formatMoney } = useLocalization();
  const { riderFirstName, riderCount } = useBookingLabels(booking);

  return (
    <Row accessible gap="md" style={styles.effect}>
      <Avatar name={booking.riderName} size={26} />
      <Row flex={1} gap="xs" justify="between" isWrapping>
        <Text variant="label" numberOfLines={2}>
          {formatDetails([riderFirstName, riderCount])}
        </Text>
        {isSelected ? (
          <Text variant="caption" weight="medium" color={outcome === 'refunded' ? 'primary' : 'textMuted'}>
            {t(`dashboard.weather.outcomes.${outcome}`, { amount: formatMoney(refundEgp) })}
          </Text>
        ) : null}
      </Row>
    </Row>
  );
}

export const WeatherSlotCard = memo(function WeatherSlotCard({ slot, isSelected, onToggle }) {
  const { t, formatDetails, formatTimeRange } = useLocalization();
  const title = formatTimeRange(slot.start, slot.end);

  if (slot.closedAt) {
    return (
      <ListCard>
        <ListRow
          leading={<Icon name="cloud-outline" size={26} color="textMuted" />}
          title={title}
          subtitle={slot.offerTitle}
          trailing={<Badge tone="danger" label={t('dashboard.weather.closed')} />}
        />
      </ListCard>
    );
  }

  return (
    <ListCard>
      <CheckboxRow
        title={title}
        subtitle={formatDetails([slot.offerTitle, slot.effects.length === 0 && t('dashboard.weather.noRiders')])}
        isChecked={isSelected}
        onPress={() => onToggle(slot.id)}
      />
      {slot.effects.map((effect) => (
        <EffectRow key={effect.booking.id} effect={effect} isSelected={isSelected} />
      ))}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  effect: { paddingVertical: SPACING.sm },
});
