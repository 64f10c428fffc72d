import { StyleSheet } from 'react-native';

import { Cover, Icon, ListRow } from '../../../components';
import { RADII, SPACING } from '../../../constants/theme';

export function SpotRow({ spot, isSelected, onPress }) {
  return (
    <ListRow
      aria-selected={isSelected}
      leading={<Cover spotCode={spot.code} style={styles.thumbnail} />}
      title={spot.name}
      subtitle={spot.caption}
      trailing={isSelected ? <Icon name="checkmark-circle" size={22} color="primary" /> : null}
      hasChevron={false}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  thumbnail: { width: 64, height: 52, borderRadius: RADII.field },
});
