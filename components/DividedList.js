import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

/** Rows, such as ListRow or KeyValueRow, with a divider between each two. */
export function DividedList({ role, children }) {
  return (
    <View role={role}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
