import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'cameraPermission';

/** Set `localStorage.cameraPermission` to 'undetermined', 'denied' or 'blocked' to preview those states. */
export function getCameraPermissionStatus() {
  return localStorage.getItem(STORAGE_KEY) ?? 'granted';
}

export async function grantCameraPermission() {
  localStorage.removeItem(STORAGE_KEY);
  window.dispatchEvent(new Event('storage'));
}

function subscribeToStorage(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

async function requestPermission() {
  if (getCameraPermissionStatus() === 'undetermined') await grantCameraPermission();
}

export function useCameraPermission() {
  return { status: useSyncExternalStore(subscribeToStorage, getCameraPermissionStatus), requestPermission };
}
