import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../../components';
import { RADII, SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useTheme } from '../../../context/ThemeContext';

export const SLOT_TILE_HEIGHT = 56;

export function SlotTile({ slot: { start, freeSeats, refusalReason }, isSelected, onPress }) {
  const { colors } = useTheme();
  const { t, formatList, formatTime } = useLocalization();

  function describeAvailability() {
    if (refusalReason === 'same_slot') return t('payment.slots.current');
    if (refusalReason && refusalReason !== 'slot_full') return t('payment.slots.unavailable');
    return freeSeats > 0 ? t('common.places', { count: freeSeats }) : t('payment.slots.full');
  }

  const time = formatTime(start);
  const availability = describeAvailability();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatList([time, availability])}
      disabled={Boolean(refusalReason)}
      onPress={onPress}
      style={[
        styles.tile,
        isSelected
          ? { backgroundColor: colors.primarySoft, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Text variant="subheading" color={isSelected ? 'primary' : 'text'} align="center">
        {time}
      </Text>
      <Text variant="caption" color={isSelected ? 'primary' : 'textMuted'} align="center">
        {availability}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    maxWidth: '32%',
    minHeight: SLOT_TILE_HEIGHT,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
});
