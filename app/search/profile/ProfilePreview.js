import { StyleSheet } from 'react-native';

import { Card, Cover } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { getCoverSpotCode } from '../../shared/getCoverSpotCode';
import { ProfileSummary } from './ProfileSummary';

/** The top of a provider's profile as riders see it, in a card. */
export function ProfilePreview({ provider }) {
  return (
    <Card padding="none" style={styles.card}>
      <Cover photoUrl={provider.coverUrl} spotCode={getCoverSpotCode(provider.id)} style={styles.cover} />
      <ProfileSummary provider={provider} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.lg },
  cover: { height: 140 },
});
