import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const netInfoMock = jest.mocked(NetInfo);

test.each([
  { isConnected: true, expectedIsOnline: true },
  { isConnected: false, expectedIsOnline: false },
  { isConnected: null, expectedIsOnline: true },
])(
  'isConnected=$isConnected reports isOnline=$expectedIsOnline',
  ({ isConnected, expectedIsOnline }) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);
    const emitState = netInfoMock.addEventListener.mock.lastCall?.[0];

    emitState?.({ isConnected, isInternetReachable: false } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  },
);

test('unsubscribing removes the NetInfo listener', () => {
  const removeListener = jest.fn();
  netInfoMock.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createConnectivity().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});

test('disables the reachability request', () => {
  createConnectivity();

  const configuration = netInfoMock.configure.mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
