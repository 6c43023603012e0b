import * as Network from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

test.each([
  ['a repeated state is reported once', [WIFI, WIFI], [true]],
  ['a change of network is reported', [WIFI, { ...WIFI, type: 'CELLULAR' }], [true, true]],
  ['a lost connection is reported', [WIFI, { type: 'NONE', isConnected: false }], [true, false]],
])('%s', (_, states, expectedReports) => {
  const reports = [];
  network.subscribe((isConnected) => reports.push(isConnected));
  const [nativeListener] = Network.addNetworkStateListener.mock.lastCall;

  states.forEach((state) => nativeListener(state));

  expect(reports).toEqual(expectedReports);
});
