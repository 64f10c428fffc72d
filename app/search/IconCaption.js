import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '../../components';

export function IconCaption({ icon, children }) {
  return (
    <Row gap="xs" align="start">
      <Icon name={icon} size={14} color="textMuted" style={styles.icon} />
      <Text variant="caption" color="textMuted">
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 2 },
});
