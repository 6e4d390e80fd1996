import NetInfo from '@react-native-community/netinfo';

import { nativeNetwork } from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test.each([
  [false, false],
  [true, true],
  [null, true],
])('onConnectionChange reports isConnected=%s as %s', (isConnected, expected) => {
  const handler = jest.fn();
  nativeNetwork.onConnectionChange(handler);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(handler).toHaveBeenCalledWith(expected);
});

test("onConnectionChange disables NetInfo's third-party reachability check", () => {
  nativeNetwork.onConnectionChange(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
