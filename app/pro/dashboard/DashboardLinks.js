import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, RatingSummary } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

export function DashboardLinks({ provider: { ratingAvg, ratingCount } }) {
  const navigation = useNavigation();
  const { t } = useLocalization();

  return (
    <ListCard>
      <ListRow
        icon="stats-chart-outline"
        title={t('dashboard.history.title')}
        subtitle={t('dashboard.history.subtitle')}
        onPress={() => navigation.navigate('SessionHistory')}
      />
      <ListRow
        icon="star-outline"
        title={t('dashboard.reviews.title')}
        subtitle={t('dashboard.reviews.subtitle')}
        trailing={ratingCount > 0 ? <RatingSummary rating={ratingAvg} reviewCount={ratingCount} /> : null}
        onPress={() => navigation.navigate('ProviderReviews')}
      />
    </ListCard>
  );
}
