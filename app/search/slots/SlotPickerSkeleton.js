import { Card, Row, Skeleton, SkeletonGroup, Stack } from '../../../components';
import { RADII } from '../../../constants/theme';
import { SLOT_TILE_HEIGHT } from './SlotTile';

const WEEK_COUNT = 5;

function SkeletonRow({ columnCount, ...skeletonProps }) {
  return (
    <Row justify="between">
      {Array.from({ length: columnCount }, (_, index) => (
        <Skeleton key={index} {...skeletonProps} />
      ))}
    </Row>
  );
}

export function SlotPickerSkeleton() {
  return (
    <SkeletonGroup>
      <Card gap="xl">
        <Stack align="center">
          <Skeleton width="35%" height={22} />
        </Stack>
        {Array.from({ length: WEEK_COUNT }, (_, index) => (
          <SkeletonRow key={index} columnCount={7} width={24} height={24} radius={RADII.pill} />
        ))}
      </Card>
      <Skeleton width="35%" height={18} />
      <SkeletonRow columnCount={3} width="32%" height={SLOT_TILE_HEIGHT} radius={RADII.field} />
      <Card gap="lg">
        <SkeletonRow columnCount={2} width="30%" />
        <Skeleton height={8} />
        <SkeletonRow columnCount={2} width="30%" />
      </Card>
    </SkeletonGroup>
  );
}
