import {
  assertNotEmpty,
  createDecodingError,
  createPickedResult,
  getDownsizedDimensions,
  getJpegName,
  JPEG_QUALITY,
  PDF_SIGNATURE,
} from '../../../services/device/uploadRules';
import { getCameraPermissionStatus } from './cameraPermission';

function chooseFile(accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function convertToJpeg(file) {
  const bitmap = await createImageBitmap(file).catch((error) => {
    throw createDecodingError(file.name, error);
  });
  const { width, height } = getDownsizedDimensions(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

async function pickFile(mimes) {
  const file = await chooseFile(mimes.join());
  if (!file) return { status: 'cancelled' };
  assertNotEmpty(file);
  if (mimes.includes('application/pdf') && (await file.slice(0, PDF_SIGNATURE.length).text()) === PDF_SIGNATURE) {
    const { name, size } = file;
    return createPickedResult({ uri: URL.createObjectURL(file), name, size, mime: 'application/pdf' });
  }
  const jpeg = await convertToJpeg(file);
  const name = getJpegName(file.name);
  return createPickedResult({ uri: URL.createObjectURL(jpeg), name, size: jpeg.size, mime: jpeg.type });
}

export const pickers = {
  async takePhoto() {
    const status = getCameraPermissionStatus();
    return ['denied', 'blocked'].includes(status) ? { status } : pickFile(['image/*']);
  },
  pickPhoto: () => pickFile(['image/*']),
  pickDocument: () => pickFile(['application/pdf', 'image/*']),
};
