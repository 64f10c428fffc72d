import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../../app/App';
import { TestLoginPicker } from './TestLoginPicker';

// `require` evaluates only one of the two modules: react-native-maps throws on import in a browser.
const platformServices =
  Platform.OS === 'web'
    ? require('./createBrowserServices').createBrowserServices()
    : require('./createPhoneServices').createPhoneServices();

const services = { ...platformServices, SignInShortcuts: TestLoginPicker };
const navigationRef = createNavigationContainerRef();

// For the debugger console and the screenshot scripts.
globalThis.bahari = { services, navigationRef };

registerRootComponent(() => <App services={services} navigationRef={navigationRef} />);
