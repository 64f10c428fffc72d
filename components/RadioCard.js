import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** `children` are shown inside the card while it is selected. */
export function RadioCard({ icon, title, subtitle, isSelected, onPress, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: isSelected ? colors.primary : colors.border },
      ]}
    >
      <ListRow
        role="radio"
        aria-checked={isSelected}
        aria-label={title}
        accessibilityHint={subtitle}
        leading={icon ? <Icon name={icon} size={26} /> : null}
        title={title}
        subtitle={subtitle}
        trailing={
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={24}
            color={isSelected ? 'primary' : 'borderStrong'}
          />
        }
        hasChevron={false}
        onPress={onPress}
        style={styles.row}
      />
      {isSelected && children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.field, borderWidth: 1.5 },
  row: { paddingHorizontal: SPACING.lg },
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
