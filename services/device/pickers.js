import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { convertToJpeg } from './convertToJpeg';
import { getPermissionStatus } from './getPermissionStatus';
import { assertNotEmpty, createDecodingError, createPickedResult, getJpegName, PDF_SIGNATURE } from './uploadRules';

const IMAGE_PICKER_OPTIONS = { mediaTypes: ['images'] };
const CANCELLED_RESULT = { status: 'cancelled' };

function describeFile(uri, name) {
  return { uri, name, size: new File(uri).size };
}

function isPdf(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return String.fromCharCode(...handle.readBytes(PDF_SIGNATURE.length)) === PDF_SIGNATURE;
  } finally {
    handle.close();
  }
}

async function preparePhoto({ uri, name }) {
  const jpegUri = await convertToJpeg(uri).catch((error) => {
    throw createDecodingError(name, error);
  });
  return createPickedResult({ ...describeFile(jpegUri, getJpegName(name)), mime: 'image/jpeg' });
}

function readImagePickerResult({ canceled, assets }) {
  if (canceled) return CANCELLED_RESULT;
  const file = describeFile(assets[0].uri, assets[0].fileName ?? 'photo');
  assertNotEmpty(file);
  return preparePhoto(file);
}

export const pickers = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: getPermissionStatus(permission) };
    try {
      return await readImagePickerResult(await ImagePicker.launchCameraAsync(IMAGE_PICKER_OPTIONS));
    } catch (error) {
      // Below Android 10, launchCameraAsync also requests the storage permission.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
      throw error;
    }
  },

  /** The system photo picker needs no permission on either platform. */
  async pickPhoto() {
    return readImagePickerResult(await ImagePicker.launchImageLibraryAsync(IMAGE_PICKER_OPTIONS));
  },

  async pickDocument() {
    const { canceled, assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'] });
    if (canceled) return CANCELLED_RESULT;
    const file = describeFile(assets[0].uri, assets[0].name);
    assertNotEmpty(file);
    return isPdf(file.uri) ? createPickedResult({ ...file, mime: 'application/pdf' }) : preparePhoto(file);
  },
};
