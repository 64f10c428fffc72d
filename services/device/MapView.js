import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';

import { PALETTES } from '../../constants/theme';
import { getMapCenter, LAT_SPANS } from './mapRegions';

/** Expo Go is built with its own Android key and ignores the keys in app.config.js. */
function hasGoogleMapsApiKey() {
  if (isRunningInExpoGo()) return Platform.OS === 'android';
  return Constants.expoConfig.extra.hasGoogleMapsApiKey[Platform.OS];
}

/** Without a key, Google Maps crashes the app when it mounts. iOS then uses Apple Maps; Android has no other map. */
export function canMountMap() {
  return Platform.OS === 'ios' || hasGoogleMapsApiKey();
}

export function MapView({
  markers,
  center,
  scale,
  isInteractive,
  onMarkerPress,
  onMapPress,
  isDark,
  accessibilityLabel,
  style,
}) {
  const { lat, lng } = getMapCenter({ scale, center, markers });

  function handlePress({ nativeEvent: { action, coordinate } }) {
    // Android also reports a marker press to the map.
    if (action !== 'marker-press') onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View
      accessible={!isInteractive}
      accessibilityLabel={accessibilityLabel}
      style={[!isInteractive && styles.inert, style]}
    >
      <NativeMapView
        // Android applies userInterfaceStyle only when the map is created.
        key={isDark ? 'dark' : 'light'}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        provider={hasGoogleMapsApiKey() ? PROVIDER_GOOGLE : PROVIDER_DEFAULT}
        // The camera moves only when these values change, so a render does not undo the user's panning.
        region={{
          latitude: lat,
          longitude: lng,
          latitudeDelta: LAT_SPANS[scale],
          longitudeDelta: LAT_SPANS[scale] / 2,
        }}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onPress={handlePress}
        onPoiClick={handlePress}
        style={StyleSheet.absoluteFill}
      >
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={{ latitude: marker.lat, longitude: marker.lng }}
            title={marker.label}
            accessibilityLabel={marker.label}
            pinColor={marker.isSelected ? PALETTES.light.accent : PALETTES.light.primary}
            zIndex={marker.isSelected ? 1 : 0}
            stopPropagation
            onPress={() => onMarkerPress?.(marker.id)}
          />
        ))}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
