import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getDownsizedDimensions, JPEG_QUALITY } from './uploadRules';

/** Returns the URI of a downsized JPEG. Decoding goes by content, and encoding the bitmap drops all EXIF data. */
export async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let sourceImage;
  let downsizedImage;
  try {
    sourceImage = await context.renderAsync();
    downsizedImage = await context.resize(getDownsizedDimensions(sourceImage)).renderAsync();
    const jpeg = await downsizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return jpeg.uri;
  } finally {
    // A decoded camera photo holds 50 MB or more of native memory until it is released.
    downsizedImage?.release();
    sourceImage?.release();
    context.release();
  }
}
