import { StyleSheet } from 'react-native';

import { Avatar, Button, Card, ListRow, ListSkeleton, Row } from '../../components';

/** `fallbackName` is the title when `name` cannot be read. `action` holds Button props. */
export function PersonCard({ isLoading, name, fallbackName, photoUrl, caption, onPress, action, children }) {
  if (isLoading) return <ListSkeleton count={1} />;

  return (
    <Card padding="md" gap="sm">
      <Row isWrapping gap="sm" justify="end">
        <ListRow
          leading={<Avatar name={name} photoUrl={photoUrl} />}
          title={name ?? fallbackName}
          subtitle={caption}
          hasChevron={false}
          onPress={onPress}
          style={styles.identity}
        />
        <Button isCompact variant="soft" {...action} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, flexBasis: 170, paddingVertical: 0 },
});
