import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AsyncList, EmptyState, Header, SegmentedControl } from '../../components';
import { SPACING } from '../../constants/theme';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useNow } from '../../hooks/useNow';
import { AppScreen } from '../shared/AppScreen';
import { SignInPrompt } from '../shared/SignInPrompt';
import { BookingRow } from './BookingRow';
import { useBookingLists } from './useBookingLists';

function BookingTabs() {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const now = useNow();
  const lists = useBookingLists(now);
  const [tab, setTab] = useState('upcoming');
  const hasBookings = Object.values(lists).some(({ data }) => data.length > 0);

  return (
    <>
      <SegmentedControl
        options={Object.keys(lists).map((value) => ({ value, label: t(`bookings.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      <AsyncList
        key={tab}
        state={lists[tab]}
        renderItem={({ item }) => <BookingRow booking={item} now={now} />}
        empty={
          <EmptyState
            title={hasBookings ? t(`bookings.empty.${tab}`) : t('bookings.empty.title')}
            message={t('bookings.empty.message')}
            action={{ label: t('bookings.findCoach'), onPress: () => navigation.navigate('Explore') }}
          />
        }
      />
    </>
  );
}

export function BookingsScreen() {
  const { role } = useAuth();
  const { t } = useLocalization();

  return (
    <AppScreen header={<Header isLarge title={t('bookings.title')} />} isScrollable={!role}>
      {role ? (
        <BookingTabs />
      ) : (
        <SignInPrompt icon="ticket-outline" title={t('bookings.guest.title')} message={t('bookings.guest.message')} />
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
