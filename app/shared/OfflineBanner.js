import { StyleSheet } from 'react-native';

import { Banner } from '../../components';
import { SPACING } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { useCache } from '../../context/StoresContext';

export function OfflineBanner({ hint }) {
  const { t, formatDateTime } = useLocalization();
  const lastSyncedAt = useCache((cache) => cache.lastSyncedAt);
  const status = lastSyncedAt ? t('common.offlineSince', { time: formatDateTime(lastSyncedAt) }) : t('common.offline');

  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={hint ? `${status} ${hint}` : status}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: SPACING.xs },
});
