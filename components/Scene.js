import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Path, Rect, Svg } from 'react-native-svg';

import { ARTWORK_COLORS, SCENES, SCENE_CANVAS } from '../constants/scenes';
import { useLocalization } from '../context/LocalizationContext';
import { ImageScrim } from './ImageScrim';
import { createBeachPath, createRidgePath, createRipplePath, getInsetViewport } from './sceneGeometry';
import { SceneKiters } from './SceneKiters';
import { VerticalGradient } from './VerticalGradient';

const SUN_RADIUS = 22;

function SceneArtwork({ scene, viewport, scrimHeight }) {
  const skyId = useId();
  const seaId = useId();
  const { x, y, width, height, scale } = viewport;
  const { horizonY } = SCENE_CANVAS;
  const sunY = horizonY - scene.peakHeight * 0.8;
  const scrim = scrimHeight ? <ImageScrim x={x} y={y} width={width} height={scrimHeight / scale} /> : null;
  // The landscape keeps its full brightness unless the text reaches down to it.
  const isTextAboveSun = y + scrimHeight / scale <= sunY - SUN_RADIUS;

  return (
    <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`} preserveAspectRatio="xMidYMid slice">
      <Defs>
        <VerticalGradient id={skyId} colors={scene.sky} />
        <VerticalGradient id={seaId} colors={scene.sea} />
      </Defs>
      <Rect x={x} y={y} width={width} height={horizonY - y} fill={`url(#${skyId})`} />
      {isTextAboveSun ? scrim : null}
      <Circle cx={scene.sunX} cy={sunY} r={SUN_RADIUS} fill={scene.sun} opacity={0.85} />
      <Path d={createRidgePath(viewport, scene.peakHeight)} fill={scene.ridges[0]} />
      <Path d={createRidgePath(viewport, scene.peakHeight * 0.55)} fill={scene.ridges[1]} />
      <Rect x={x} y={horizonY} width={width} height={SCENE_CANVAS.height - horizonY} fill={`url(#${seaId})`} />
      <Path d={createBeachPath(viewport)} fill={scene.sand} />
      <Path
        d={createRipplePath(viewport, scene.peakHeight)}
        stroke={ARTWORK_COLORS.white}
        strokeWidth={1.4}
        strokeLinecap="round"
        opacity={0.35}
      />
      {isTextAboveSun ? null : scrim}
      <SceneKiters colors={scene.kites} />
    </Svg>
  );
}

/**
 * A spot's artwork. It fills its parent absolutely and reframes itself for any aspect ratio. It mirrors in RTL, so the
 * kite stays clear of text at the start edge. `scrimHeight` darkens that many points at the top for white text.
 */
export function Scene({ spotCode, scrimHeight, focusInsets = { top: 0, end: 0 } }) {
  const { isRtl } = useLocalization();
  const [viewport, setViewport] = useState(null);
  const scene = SCENES[spotCode] ?? SCENES['el-gouna'];

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) setViewport(getInsetViewport(layout, focusInsets));
  }

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, { backgroundColor: scene.sky[0] }, isRtl && styles.mirrored]}
    >
      {viewport ? <SceneArtwork scene={scene} viewport={viewport} scrimHeight={scrimHeight} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
