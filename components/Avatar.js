import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS, RADII } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { getScriptEdge } from './textDirection';

function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([initial]) => initial);
  // Two Arabic letters would join and read as a word.
  return getScriptEdge(name) === 'right' ? initials[0] : initials.join('').toUpperCase();
}

function getAvatarColor(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

/** Decorative: the name is always shown beside it. `hasRing` separates it from a cover that it overlaps. */
export function Avatar({ name, photoUrl, size = 44, hasRing }) {
  const { colors } = useTheme();
  const backgroundColor = name ? getAvatarColor(name) : colors.borderStrong;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size },
        hasRing && [styles.ring, { backgroundColor: colors.surface }],
      ]}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        {name ? (
          <Text
            color="onImage"
            weight="semibold"
            allowFontScaling={false}
            style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
          >
            {getInitials(name)}
          </Text>
        ) : (
          <Icon name="person" size={size / 2} color="onImage" />
        )}
        {photoUrl ? <Image source={{ uri: photoUrl }} accessibilityLabel="" style={StyleSheet.absoluteFill} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.pill },
  ring: { padding: 3 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill, overflow: 'hidden' },
});
