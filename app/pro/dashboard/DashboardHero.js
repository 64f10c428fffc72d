import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, HeroHeader, IconButton, Touchable } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { getFirstName } from '../../../functions/domain/normalization';
import { SPOT_CODES } from '../../../functions/domain/spots';
import { useUnreadNoticeCount } from '../../notices/useUnreadNoticeCount';

/** Tall enough to keep the scene's kite below the notices button. */
const HERO_HEIGHT = 240;

const STATUS_BADGES = {
  none: { tone: 'neutral', icon: 'shield-outline' },
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  verified: { tone: 'info', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
};

export function DashboardHero({ provider, now, overlap }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { user } = useAuth();
  const { t, formatLongDate } = useLocalization();
  const unreadCount = useUnreadNoticeCount();
  const status = provider?.verificationStatus;

  return (
    <HeroHeader
      spotCode={provider?.spots[0] ?? SPOT_CODES[0]}
      photoUrl={provider?.coverUrl}
      overline={formatLongDate(now)}
      title={user ? t('dashboard.greeting', { name: getFirstName(user.name) }) : t('dashboard.anonymousGreeting')}
      overlap={overlap}
      minHeight={HERO_HEIGHT}
    >
      {status ? (
        <Touchable onPress={() => navigation.navigate('Verification')} style={styles.status}>
          <Badge isOnImage label={t(`dashboard.statuses.${status}`)} {...STATUS_BADGES[status]} />
        </Touchable>
      ) : null}
      <IconButton
        variant="onImage"
        icon="notifications-outline"
        label={t('notices.title')}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notices')}
        style={[styles.noticesButton, { top: insets.top + SPACING.sm }]}
      />
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-start' },
  noticesButton: { position: 'absolute', end: SPACING.lg },
});
