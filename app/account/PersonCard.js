import { StyleSheet } from 'react-native';

import { Avatar, Banner, Button, Card, ListRow, ListSkeleton, Row } from '../../components';

/** A list entry with a button that runs the `useAction` state `removal`. `buttonProps` holds the button's labels. */
export function PersonCard({ isLoading, name, photoUrl, caption, onPress, removal, buttonProps }) {
  if (isLoading) return <ListSkeleton count={1} />;

  return (
    <Card padding="md" gap="sm">
      <Row isWrapping gap="sm" justify="end">
        <ListRow
          leading={<Avatar name={name} photoUrl={photoUrl} />}
          title={name}
          subtitle={caption}
          hasChevron={false}
          onPress={onPress}
          style={styles.identity}
        />
        <Button
          isCompact
          variant="soft"
          isLoading={removal.isRunning}
          disabled={Boolean(removal.disabledReason)}
          onPress={removal.run}
          {...buttonProps}
        />
      </Row>
      {removal.errorMessage ? <Banner tone="danger" message={removal.errorMessage} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, flexBasis: 170, paddingVertical: 0 },
});
