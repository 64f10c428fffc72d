import { Circle, G, Path } from 'react-native-svg';

import { ARTWORK_COLORS } from '../constants/scenes';

const { navy, white } = ARTWORK_COLORS;

function Kite({ color, transform }) {
  return (
    <G transform={transform}>
      <Path d="M-40 16C-36-26 36-26 40 16C26-5-26-5-40 16Z" fill={color} />
      <Path d="M-9-14.8Q0-16.2 9-14.8L7 .6Q0-.1-7 .6Z" fill={navy} />
    </G>
  );
}

/** The foreground of a Scene: the rider with kite and spray, and a distant kite. */
export function SceneKiters({ colors: [nearColor, distantColor] }) {
  return (
    <>
      <Kite color={distantColor} transform="translate(386 130) rotate(35) scale(0.18)" />
      <G transform="translate(268 194)">
        <Path d="M6-27L33-131M6-27L102-91" stroke={white} strokeWidth={0.7} opacity={0.85} />
        <Kite color={nearColor} transform="translate(75.5 -125) rotate(30)" />
        <Path d="M-4 3C-30 6-70 4-110-3C-72-2-48-6-34-17C-30-8-20-2-4 3Z" fill={white} opacity={0.8} />
        <G fill="none" stroke={navy} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M-40-20h.1M-49-15h.1M-31-24h.1" stroke={white} strokeWidth={2.4} />
          <Path d="M-14-27L-7-14" strokeWidth={6.5} />
          <Path d="M-7-14L3-12L9-4M-7-14L-2-8L-2 0" strokeWidth={4} />
          <Path d="M-13-27L-4-24L6-27" strokeWidth={2.6} />
          <Path d="M3-31L9-23" strokeWidth={1.5} />
          <Path d="M-12 4L19-5" stroke={nearColor} strokeWidth={3.6} />
        </G>
        <Circle cx={-17} cy={-35} r={4} fill={navy} />
      </G>
    </>
  );
}
