import { useNavigation } from '@react-navigation/native';

import { CountBadge, ListCard, ListRow } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useUnreadNoticeCount } from '../notices/useUnreadNoticeCount';
import { useOwnProvider } from '../pro/useOwnProvider';

export function BusinessLinks() {
  const { navigate } = useNavigation();
  const { t } = useLocalization();
  const { data: provider } = useOwnProvider();
  const unreadCount = useUnreadNoticeCount();
  const noticesTitle = t('notices.title');

  return (
    <ListCard>
      <ListRow icon="id-card-outline" title={t('account.publicProfile')} onPress={() => navigate('ProfileEditor')} />
      <ListRow
        icon="shield-checkmark-outline"
        title={t('account.verification')}
        subtitle={provider && t(`catalog.verificationStatuses.${provider.verificationStatus}`)}
        onPress={() => navigate('Verification')}
      />
      <ListRow icon="time-outline" title={t('account.sessionHistory')} onPress={() => navigate('SessionHistory')} />
      <ListRow icon="star-outline" title={t('account.reviews')} onPress={() => navigate('ProviderReviews')} />
      <ListRow
        icon="notifications-outline"
        title={noticesTitle}
        aria-label={unreadCount ? t('common.tabWithUnread', { tab: noticesTitle, unreadCount }) : noticesTitle}
        trailing={<CountBadge count={unreadCount} />}
        onPress={() => navigate('Notices')}
      />
    </ListCard>
  );
}
