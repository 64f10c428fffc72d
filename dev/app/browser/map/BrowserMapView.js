import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Circle, G, Line, Svg } from 'react-native-svg';

import { FONT_FAMILIES } from '../../../../constants/theme';
import { getMapCenter } from '../../../../services/device/mapRegions';
import { BeachArtwork } from './BeachArtwork';
import { CoastArtwork } from './CoastArtwork';
import { LABEL_HEIGHT, layOutLabels } from './layOutLabels';
import { DARK_MAP_COLORS, LIGHT_MAP_COLORS } from './mapColors';
import { createProjection } from './projection';

const EDGE_MARGIN = 4;

function Pin({ pin, isCoast, colors }) {
  const radius = isCoast ? 5 : 8;
  return (
    <G>
      {isCoast && <Line x1={pin.x} y1={pin.y} x2={pin.labelX} y2={pin.labelY} stroke={colors.pin} opacity={0.55} />}
      {(pin.isSelected || !isCoast) && <Circle cx={pin.x} cy={pin.y} r={radius + 9} fill={colors.pin} opacity={0.25} />}
      <Circle cx={pin.x} cy={pin.y} r={radius} fill={colors.pin} stroke={colors.onPin} strokeWidth={radius / 3} />
    </G>
  );
}

function PinLabel({ pin, mapWidth, colors, onPress }) {
  const inset = pin.side === 'right' ? pin.labelX : mapWidth - pin.labelX;
  const layout = {
    [pin.side === 'right' ? 'left' : 'right']: inset,
    top: pin.labelY - LABEL_HEIGHT / 2,
    maxWidth: mapWidth - inset - EDGE_MARGIN,
    backgroundColor: pin.isSelected ? colors.pin : colors.label,
  };
  return (
    <Pressable role="button" aria-label={pin.label} onPress={() => onPress?.(pin.id)} style={[styles.label, layout]}>
      <Text numberOfLines={2} style={[styles.labelText, { color: pin.isSelected ? colors.onPin : colors.onLabel }]}>
        {pin.label}
      </Text>
    </Pressable>
  );
}

function MapContent({ markers, center, scale, isInteractive, onMarkerPress, onMapPress, colors, width, height }) {
  const isCoast = scale === 'coast';
  const projection = createProjection({ scale, center: getMapCenter({ scale, center, markers }), width, height });
  const pins = layOutLabels(
    markers.map((marker) => ({ ...marker, ...projection.toPoint(marker) })),
    height,
  );

  function handleClick({ clientX, clientY, currentTarget }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    onMapPress?.(projection.toCoordinate({ x: clientX - left, y: clientY - top }));
  }

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}>
      <View onClick={handleClick}>
        <Svg width={width} height={height}>
          {isCoast ? (
            <CoastArtwork projection={projection} colors={colors} />
          ) : (
            <BeachArtwork width={width} height={height} colors={colors} />
          )}
          {pins.map((pin) => (
            <Pin key={pin.id} pin={pin} isCoast={isCoast} colors={colors} />
          ))}
        </Svg>
      </View>
      {isCoast &&
        pins.map((pin) => <PinLabel key={pin.id} pin={pin} mapWidth={width} colors={colors} onPress={onMarkerPress} />)}
    </View>
  );
}

export function BrowserMapView({ isDark, accessibilityLabel, style, ...mapProps }) {
  const [layout, setLayout] = useState(null);
  const colors = isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={[styles.map, { backgroundColor: colors.land }, style]}
    >
      {layout?.width > 0 && layout.height > 0 && (
        <MapContent
          {...mapProps}

          colors={colors}
          width={layout.width}
          height={layout.height}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: LABEL_HEIGHT / 2,
    boxShadow: '0 1px 4px rgba(14, 22, 34, 0.2)',
  },
  labelText: {
    paddingVertical: 3,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 12,
    lineHeight: 12,
    textAlign: 'center',
  },
});
