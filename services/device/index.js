import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import { dismissBrowser, openBrowser } from './browser';
import { DatePicker, TimePicker } from './DateTimePickers';
import { DocumentViewer } from './documentViewer/DocumentViewer';
import { fileStorage } from './fileStorage';
import { getDeviceLanguages } from './getDeviceLanguages';
import { haptics } from './haptics';
import { createLink, openMap, openSettings, openUrl, share } from './links';
import { location } from './location';
import { canMountMap, MapView } from './MapView';
import { network } from './network';
import { pickers } from './pickers';
import { createPush } from './push';
import { QrScanner } from './QrScanner';
import { secureStorage } from './secureStorage';
import { uploadFile } from './uploadFile';
import { useCameraPermission } from './useCameraPermission';

/** Returns the phone's services. All of them load in Expo Go; socialSignIn.js does not, so it is not among them. */
export function createDeviceServices() {
  // The splash screen stays until the app calls hideSplashScreen.
  SplashScreen.preventAutoHideAsync();

  return {
    secureStorage,
    fileStorage,
    network,
    getDeviceLanguages,
    createId: randomUUID,
    hideSplashScreen: SplashScreen.hide,
    location,
    pickers,
    uploadFile,
    MapView,
    isMapAvailable: canMountMap(),
    openMap,
    useCameraPermission,
    QrScanner,
    DocumentViewer,
    TimePicker,
    DatePicker,
    push: createPush(),
    haptics,
    openBrowser,
    dismissBrowser,
    openUrl,
    openSettings,
    share,
    createLink,
  };
}
