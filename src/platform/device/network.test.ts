import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkGateway } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('reports isConnected=$isConnected as $expected', ({ isConnected, expected }) => {
  const onChange = jest.fn();
  createNetworkGateway().watchConnection(onChange);
  const [emitState] = jest.mocked(addEventListener).mock.lastCall!;

  emitState({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('disables the reachability requests to a third party', () => {
  createNetworkGateway();

  const [configuration] = jest.mocked(configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
