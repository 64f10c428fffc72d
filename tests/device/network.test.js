import NetInfo from '@react-native-community/netinfo';

import { network } from '../../services/device/network';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

test.each([
  [true, true],
  [false, false],
  [null, true],
])("NetInfo's isConnected %s is reported as %s", (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[expected]]);
});

test("NetInfo's requests to a reachability URL are disabled", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
