import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { ImageScrim } from './ImageScrim';
import { Scene } from './Scene';

/** A box, sized by `style`, with `photoUrl` behind its children. The spot's Scene shows until a photo has loaded. */
export function Cover({ photoUrl, spotCode, scrimHeight, focusInsets, style, children }) {
  return (
    <View style={[styles.cover, style]}>
      <Scene spotCode={spotCode} scrimHeight={photoUrl ? 0 : scrimHeight} focusInsets={focusInsets} />
      {photoUrl ? (
        <Image source={{ uri: photoUrl }} accessibilityLabel="" transition={150} style={StyleSheet.absoluteFill} />
      ) : null}
      {photoUrl && scrimHeight ? (
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <ImageScrim height={scrimHeight} />
          </Svg>
        </View>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
});
