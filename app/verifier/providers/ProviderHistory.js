import { memo } from 'react';

import {
  AsyncContent,
  Button,
  Card,
  EmptyState,
  IconTile,
  ListSkeleton,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { AUDIT_ACTIONS } from '../../../functions/domain/verification';
import { useQuery } from '../../../hooks/useQuery';

const ACTION_APPEARANCES = {
  document_approved: { icon: 'document-text-outline', tone: 'success' },
  document_rejected: { icon: 'document-text-outline', tone: 'danger' },
  verification_approved: { icon: 'shield-checkmark-outline', tone: 'success' },
  verification_rejected: { icon: 'close-circle-outline', tone: 'danger' },
  tick_granted: { icon: 'checkmark-circle', tone: 'info' },
  tick_removed: { icon: 'remove-circle-outline', tone: 'warning' },
  certificate_expired: { icon: 'time-outline', tone: 'warning' },
  report_upheld: { icon: 'flag-outline', tone: 'danger' },
  report_dismissed: { icon: 'flag-outline', tone: 'neutral' },
};

/** The last approval and the verification that it causes have the same `createdAt`. */
function compareNewestFirst(first, second) {
  const actionOrder = AUDIT_ACTIONS.indexOf(second.action) - AUDIT_ACTIONS.indexOf(first.action);
  return second.createdAt - first.createdAt || actionOrder;
}

function HistoryEntry({ entry: { action, documentKind, reason, createdAt } }) {
  const { t, formatList, formatDateWithYear, formatTime } = useLocalization();
  const document = documentKind && t(`catalog.documentKinds.${documentKind}`);

  return (
    <Row accessible gap="md" align="start">
      <IconTile size={36} {...ACTION_APPEARANCES[action]} />
      <Stack flex={1}>
        <Text weight="medium">{t(`verifier.history.actions.${action}`, { document })}</Text>
        {reason ? (
          <Text isUserText variant="label">
            {reason}
          </Text>
        ) : null}
        <Text variant="caption" color="textMuted">
          {formatList([formatDateWithYear(createdAt), formatTime(createdAt)])}
        </Text>
      </Stack>
    </Row>
  );
}

export const ProviderHistory = memo(function ProviderHistory({ providerId }) {
  const { t } = useLocalization();
  const history = useQuery('listAuditEntries', { providerId });

  return (
    <>
      <SectionHeader title={t('verifier.history.title')} />
      <AsyncContent isCompact state={history} skeleton={<ListSkeleton count={2} />}>
        {(entries) => (
          <Card gap="lg">
            {entries.length === 0 ? (
              <EmptyState isCompact icon="time-outline" message={t('verifier.history.empty')} />
            ) : null}
            {[...entries].sort(compareNewestFirst).map((entry) => (
              <HistoryEntry key={entry.id} entry={entry} />
            ))}
            {history.hasMore ? (
              <Button isCompact variant="soft" label={t('verifier.history.more')} onPress={history.loadMore} />
            ) : null}
          </Card>
        )}
      </AsyncContent>
    </>
  );
});
