import { Children, cloneElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row } from './Row';

const MIN_BUTTON_WIDTH = 148;

/** Gives buttons equal sizes through their `style`, and stacks them where the row is too narrow for their labels. */
export function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const buttons = Children.toArray(children);
  const hasCaption = buttons.some((button) => button.props.disabledReason);
  const style = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };

  return (
    <Row gap="sm" align={hasCaption ? 'end' : 'stretch'} isWrapping>
      {buttons.map((button) => cloneElement(button, { style }))}
    </Row>
  );
}
