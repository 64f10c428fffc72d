import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';
import { TextLink } from './TextLink';

/** `action` is `{ label, onPress, icon? }`. */
export function SectionHeader({ title, action, style }) {
  return (
    <Row gap="md" justify="between" style={style}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {action ? <TextLink {...action} style={styles.action} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: '50%', justifyContent: 'flex-end' },
});
