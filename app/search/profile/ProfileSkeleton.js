import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components';
import { RADII, SPACING } from '../../../constants/theme';

export function ProfileSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width={84} height={84} radius={RADII.pill} />
      <Skeleton width="50%" height={28} />
      <Skeleton width="80%" />
      <Skeleton height={64} radius={RADII.field} />
      <Skeleton />
      <Skeleton width="65%" />
      <Skeleton height={108} radius={RADII.card} />
      <Skeleton height={108} radius={RADII.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: SPACING.xxl },
});
