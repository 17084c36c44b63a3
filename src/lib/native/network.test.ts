import NetInfo from '@react-native-community/netinfo';
import {mockEventSource} from '../../../test/native/adapterTesting';
import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const emitState = mockEventSource(NetInfo.addEventListener);
  const network = createNetwork();

  emitState({isConnected});

  expect(network.isOnline()).toBe(expected);
});

test('notifies only when the value changes', () => {
  const emitState = mockEventSource(NetInfo.addEventListener);
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  [true, false, false, true].forEach(isConnected => emitState({isConnected}));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("disables NetInfo's reachability requests", () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
