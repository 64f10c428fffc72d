import { StyleSheet } from 'react-native';

import { Stack } from './Stack';

/** A horizontal Stack whose children are centred vertically by default. */
export function Row({ align = 'center', isWrapping, style, ...stackProps }) {
  return <Stack align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
