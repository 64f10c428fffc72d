import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useLocalization } from '../context/LocalizationContext';
import { useTheme } from '../context/ThemeContext';

const DIRECTIONAL_NAME = /^((chevron|arrow|caret)-(back|forward|undo|redo)|send|star-half|log-in|log-out|return-)/;

/** A decorative Ionicon. `color` is a palette token. Icons that point along the reading direction mirror in RTL. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  const { isRtl } = useLocalization();
  const isMirrored = isRtl && DIRECTIONAL_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
