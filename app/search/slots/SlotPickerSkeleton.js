import { Skeleton, SkeletonGroup, Stack } from '../../../components';
import { RADII } from '../../../constants/theme';
import { SLOT_TILE_HEIGHT } from './SlotTile';

export function SlotPickerSkeleton() {
  return (
    <SkeletonGroup>
      <Stack gap="md">
        <Skeleton height={296} radius={RADII.card} />
        <Skeleton width="35%" height={18} />
        <Skeleton height={SLOT_TILE_HEIGHT} radius={RADII.field} />
        <Skeleton height={128} radius={RADII.card} />
      </Stack>
    </SkeletonGroup>
  );
}
