import { Icon, Row, Text } from '../../components';

/** A line above a footer's button, for a term that the rider must see before tapping it. */
export function FooterNote({ icon, color = 'textMuted', text }) {
  return (
    <Row gap="xs" justify="center">
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" weight="medium" color={color}>
        {text}
      </Text>
    </Row>
  );
}
