import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Card, ListRow, TextLink } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { isUpcomingBooking } from '../../../functions/domain/displayStatus';
import { useBookingLabels } from '../useBookingLabels';

/** Shown only while the session is still ahead or under way. */
export function MeetingPointCard({ booking, now }) {
  const { MapView, isMapAvailable, openMap } = useServices().device;
  const { t, isolateLtr } = useLocalization();
  const { isDark } = useTheme();
  const { spotName } = useBookingLabels(booking);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  if (!booking.meetingPoint || !isUpcomingBooking(booking, now)) return null;

  const { lat, lng, note } = booking.meetingPoint;
  const label = t('bookings.detail.meetingPoint');
  const coordinates = isolateLtr(`${lat.toFixed(5)}, ${lng.toFixed(5)}`);
  const openMapApp = () => openMap({ lat, lng, label }).catch(() => setHasOpenFailed(true));

  return (
    <Card padding="none">
      {isMapAvailable ? (
        <MapView
          scale="beach"
          markers={[{ id: booking.id, lat, lng }]}
          isDark={isDark}
          accessibilityLabel={label}
          style={styles.map}
        />
      ) : null}
      <ListRow
        icon={isMapAvailable ? undefined : 'location-outline'}
        title={label}
        subtitle={note || spotName}
        trailing={<TextLink label={t('bookings.detail.openMap')} onPress={openMapApp} style={styles.link} />}
        style={styles.row}
      />
      {hasOpenFailed ? <Banner tone="warning" message={t('bookings.detail.noMapApp', { coordinates })} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 104 },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  link: { maxWidth: '40%' },
});
