import { StatusBar } from 'expo-status-bar';

import { Badge, Button, EmptyState, Screen } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useIsOnline } from '../../context/NetworkContext';
import { useTheme } from '../../context/ThemeContext';
import { OfflineBanner } from '../shared/OfflineBanner';

/** Without `pendingSince` the deletion is complete. It renders outside the navigator, so it cannot use AppScreen. */
export function DeletionStatus({ pendingSince, onSignOut }) {
  const { t, formatDateTime } = useLocalization();
  const { isDark } = useTheme();
  const isOnline = useIsOnline();

  return (
    <Screen
      banner={isOnline ? null : <OfflineBanner />}
      footer={
        <Button
          variant={pendingSince ? 'secondary' : 'primary'}
          label={pendingSince ? t('account.signOut.action') : t('common.done')}
          onPress={onSignOut}
        />
      }
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {pendingSince ? (
        <EmptyState
          spotCode="dahab"
          icon="hourglass-outline"
          tone="warning"
          title={t('account.deletion.pendingTitle')}
          message={t('account.deletion.pendingMessage')}
        >
          <Badge
            tone="warning"
            icon="time-outline"
            label={t('account.deletion.requestedAt', { time: formatDateTime(pendingSince) })}
          />
        </EmptyState>
      ) : (
        <EmptyState
          spotCode="dahab"
          icon="checkmark"
          tone="success"
          title={t('account.deletion.doneTitle')}
          message={t('account.deletion.doneMessage')}
        />
      )}
    </Screen>
  );
}
