import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AsyncList, EmptyState, Header, SegmentedControl } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useNow } from '../../../hooks/useNow';
import { useQuery } from '../../../hooks/useQuery';
import { AppScreen } from '../../shared/AppScreen';
import { ProviderCard } from './ProviderCard';

const LIST_QUERIES = {
  waiting: { queryName: 'listReviewQueue', params: {} },
  verified: { queryName: 'listProvidersByStatus', params: { verificationStatus: 'verified' } },
  rejected: { queryName: 'listProvidersByStatus', params: { verificationStatus: 'rejected' } },
};

export function ReviewQueueScreen() {
  const { t } = useLocalization();
  const now = useNow();
  const [listName, setListName] = useState('waiting');
  const { queryName, params } = LIST_QUERIES[listName];
  const providers = useQuery(queryName, params);
  const emptyAction =
    listName === 'waiting'
      ? { label: t('verifier.showVerified'), onPress: () => setListName('verified') }
      : { label: t('verifier.showWaiting'), onPress: () => setListName('waiting') };

  return (
    <AppScreen header={<Header isLarge title={t('common.tabs.providers')} />} isScrollable={false}>
      <SegmentedControl
        options={Object.keys(LIST_QUERIES).map((value) => ({ value, label: t(`verifier.lists.${value}`) }))}
        value={listName}
        onChange={setListName}
        style={styles.segments}
      />
      <AsyncList
        key={listName}
        state={providers}
        renderItem={({ item }) => <ProviderCard provider={item} now={now} />}
        empty={
          <EmptyState
            title={t(`verifier.emptyTitles.${listName}`)}
            message={t(`verifier.emptyMessages.${listName}`)}
            action={emptyAction}
          />
        }
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
