import { ListCard, Stack, Text } from '../../../components';
import { SessionRow } from './SessionRow';

export function SessionGroup({ title, sessions, now, style }) {
  return (
    <Stack gap="sm" style={style}>
      {title ? (
        <Text role="heading" variant="label" weight="medium" color="textMuted">
          {title}
        </Text>
      ) : null}
      <ListCard>
        {sessions.map((booking) => (
          <SessionRow key={booking.id} booking={booking} now={now} />
        ))}
      </ListCard>
    </Stack>
  );
}
