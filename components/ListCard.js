import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows, such as ListRow or KeyValueRow, with a divider between each two. */
export function ListCard({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, paddingHorizontal: SPACING.lg },
});
