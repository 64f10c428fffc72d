import { BrowserDatePicker, BrowserTimePicker } from './BrowserDateTimePickers';
import { BrowserDocumentViewer } from './BrowserDocumentViewer';
import { BrowserQrScanner } from './BrowserQrScanner';
import { grantCameraPermission, useCameraPermission } from './cameraPermission';
import { location } from './location';
import { BrowserMapView } from './map/BrowserMapView';
import { pickers } from './pickers';
import { uploadFile } from './uploadFile';

const fileStorage = {
  getItem: (name) => localStorage.getItem(name),
  setItem: (name, text) => localStorage.setItem(name, text),
  removeItem: (name) => localStorage.removeItem(name),
};

const secureStorage = {
  getItem: async (key) => fileStorage.getItem(key),
  setItem: async (key, value) => fileStorage.setItem(key, value),
  removeItem: async (key) => fileStorage.removeItem(key),
};

const network = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus, { signal: controller.signal });
    window.addEventListener('offline', reportStatus, { signal: controller.signal });
    reportStatus();
    return () => controller.abort();
  },
};

function ignoreCall() {}

async function openUrl(url) {
  window.open(url, '_blank', 'noopener');
}

/** Returns browser stand-ins with the shape of `createDeviceServices()`. */
export function createBrowserDeviceServices() {
  let popup = null;

  return {
    secureStorage,
    fileStorage,
    network,
    getDeviceLanguages: () => [...new Set(navigator.languages.map((languageTag) => languageTag.split('-')[0]))],
    createId: () => crypto.randomUUID(),
    hideSplashScreen: ignoreCall,
    location,
    pickers,
    uploadFile,
    MapView: BrowserMapView,
    isMapAvailable: true,
    openMap: ({ lat, lng }) => openUrl(`https://www.google.com/maps/search/?api=1&query=${lat},${lng}`),
    useCameraPermission,
    QrScanner: BrowserQrScanner,
    DocumentViewer: BrowserDocumentViewer,
    TimePicker: BrowserTimePicker,
    DatePicker: BrowserDatePicker,
    push: { register: async () => null, subscribeToTaps: () => ignoreCall, muteNotifications: () => ignoreCall },
    haptics: { notifySuccess: ignoreCall, notifyError: ignoreCall, notifySelection: ignoreCall },
    async openBrowser(url) {
      popup = window.open(url, 'bahari-browser', 'width=420,height=720');
    },
    dismissBrowser: async () => popup?.close(),
    openUrl,
    openSettings: grantCameraPermission,
    share: ({ message, url }) => navigator.clipboard.writeText([message, url].filter(Boolean).join('\n')),
    createLink: (path) => new URL(path, window.location.origin).href,
  };
}
