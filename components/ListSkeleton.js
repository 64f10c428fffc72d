import { RADII } from '../constants/theme';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

export function ListSkeleton({ count = 4, style }) {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={48} height={48} radius={RADII.button} />
            <Stack flex={1} gap="sm">
              <Skeleton width="55%" height={16} />
              <Skeleton width="85%" height={12} />
            </Stack>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
