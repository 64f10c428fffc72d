import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { Card } from './Card';
import { DividedList } from './DividedList';

/** A DividedList in a card. */
export function ListCard({ children }) {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, paddingHorizontal: SPACING.lg },
});
