import { StyleSheet } from 'react-native';

import { Card } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';

export function SpotMap({ spots, selectedSpotCode, onSelect }) {
  const { MapView } = useServices().device;
  const { t } = useLocalization();
  const { isDark } = useTheme();
  const markers = spots.map(({ code, name, lat, lng }) => ({
    id: code,
    label: name,
    lat,
    lng,
    isSelected: code === selectedSpotCode,
  }));

  return (
    <Card padding="none" style={styles.card}>
      <MapView
        isInteractive
        scale="coast"
        markers={markers}
        isDark={isDark}
        accessibilityLabel={t('search.spots.mapLabel')}
        onMarkerPress={onSelect}
        style={styles.map}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 260 },
  map: { flex: 1 },
});
