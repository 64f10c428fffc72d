import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from './Row';

const MIN_BUTTON_WIDTH = 148;

/** Gives buttons equal widths, and stacks them where the row is too narrow for their labels. */
export function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="sm" align="end" isWrapping>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
});
