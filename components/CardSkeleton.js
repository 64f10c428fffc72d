import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

export function CardSkeleton({ count = 2, hasCover = true, style }) {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} padding="none">
          {hasCover ? <Skeleton height={124} radius={0} /> : null}
          <Stack gap="md" padding="lg">
            <Skeleton width="55%" height={18} />
            <Skeleton width="85%" />
            <Skeleton width="40%" />
          </Stack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
