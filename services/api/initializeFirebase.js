import { initializeApp } from 'firebase/app';
// eslint-disable-next-line import/named -- only the package's React Native build exports getReactNativePersistence
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';

export function createSessionPersistence(secureStorage) {
  return getReactNativePersistence(secureStorage);
}

export function initializeFirebase({ options, persistence }) {
  const app = initializeApp(options);
  return { app, auth: initializeAuth(app, { persistence }), db: getFirestore(app) };
}
