import { LinearGradient, Stop } from 'react-native-svg';

/** An SVG gradient definition from `colors[0]` at the top to `colors[1]` at the bottom. */
export function VerticalGradient({ id, colors }) {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset={0} stopColor={colors[0]} />
      <Stop offset={1} stopColor={colors[1]} />
    </LinearGradient>
  );
}
