import { AsyncContent, Banner, Row, Skeleton, SkeletonGroup, Stack, Text } from '../../../components';
import { RADII } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { SLOT_TILE_HEIGHT, SlotTile } from './SlotTile';

/** `selection` is the result of `useSlotSelection` for `date`. */
export function SlotTimes({ date, selection: { slotsQuery, slots, selectedSlot, selectSlot } }) {
  const { device } = useServices();
  const { t, formatDate } = useLocalization();
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={SLOT_TILE_HEIGHT} radius={RADII.field} />
    </SkeletonGroup>
  );

  function handlePress(slot) {
    device.haptics.notifySelection();
    selectSlot(slot);
  }

  function renderSlots() {
    if (slots.length === 0) return <Banner tone="neutral" message={t('payment.slots.noTimes')} />;
    return (
      <Row role="radiogroup" aria-label={formatDate(date)} gap="sm" align="stretch" isWrapping>
        {slots.map((slot) => (
          <SlotTile key={slot.id} slot={slot} isSelected={slot === selectedSlot} onPress={() => handlePress(slot)} />
        ))}
      </Row>
    );
  }

  return (
    <Stack gap="sm">
      <Row gap="md" justify="between">
        <Text role="heading" variant="subheading">
          {formatDate(date)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('common.egyptTime')}
        </Text>
      </Row>
      <AsyncContent isCompact state={slotsQuery} skeleton={skeleton}>
        {renderSlots}
      </AsyncContent>
    </Stack>
  );
}
