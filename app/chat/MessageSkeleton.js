import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup, Stack } from '../../components';
import { RADII } from '../../constants/theme';

const BUBBLE_WIDTHS = ['72%', '56%', '64%', '44%'];

export function MessageSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Stack key={width} align={index % 2 === 0 ? 'start' : 'end'}>
          <Skeleton width={width} height={60} radius={RADII.card} />
        </Stack>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, justifyContent: 'flex-end' },
});
