import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';

/** The empty state of a list that bookings fill. Its action opens the tab where the role's first booking starts. */
export function EmptyInbox(emptyStateProps) {
  const navigation = useNavigation();
  const { role } = useAuth();
  const { t } = useLocalization();
  const openTab = () => navigation.popTo('Tabs', { screen: role === 'pro' ? 'Calendar' : 'Explore' });

  return <EmptyState action={{ label: t(`common.inboxActions.${role}`), onPress: openTab }} {...emptyStateProps} />;
}
