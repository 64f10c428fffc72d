import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../app/App';
import { createFakeDevice } from '../support/createFakeDevice';
import { setUpClient } from '../support/emulators/setUpClient';
import { getClosedPorts } from '../support/emulators/unreachablePorts';

/** Returns a phone that runs the whole app against the emulators, one instance at a time. Call it in a `describe`. */
export function setUpPhone() {
  let app;
  // Runs before the library's top-level cleanup, whose asynchronous act() would warn about the navigator's timers.
  afterEach(() => app?.unmount());
  const client = setUpClient();
  let device;
  const readCacheFile = () => device.fileStorage.getItem('offline-cache');

  async function startApp({ account, ports }) {
    app?.unmount();
    const services = await client.startServices({ device, ports });
    if (account) await services.api.signIn(account);
    app = render(<App services={services} />);
    return services;
  }

  // Live listeners update the app at any time, so their updates cannot be wrapped in act().
  beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });

  return {
    /** Starts the app on a new device, signed in to `account` if one is given. Returns its services. */
    launchApp(account) {
      device = createFakeDevice();
      return startApp({ account });
    },

    /** A cold start, which keeps only the device's files and its stored session. */
    restartApp: (ports) => startApp({ ports }),

    async restartAppOffline() {
      device.network.setConnected(false);
      return startApp({ ports: await getClosedPorts() });
    },

    readCacheFile,
    waitUntilCached: (texts) => waitFor(() => texts.forEach((text) => expect(readCacheFile()).toContain(text))),

    async openLink(path) {
      await screen.findByRole('tab', { name: 'Account' });
      const [, handleLink] = Linking.addEventListener.mock.lastCall;
      handleLink({ url: device.createLink(path) });
    },
  };
}
