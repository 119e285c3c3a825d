import { addNetworkStateListener } from 'expo-network';
import { network } from '../../src/device/signals';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const wifiState = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const cellularState = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const offlineState = { type: 'NONE', isConnected: false, isInternetReachable: false };

/** Returns the values that a subscriber receives when the native module emits `states`. */
function collectSignalValues(states) {
  const values = [];
  network.subscribe((isConnected) => values.push(isConnected));
  const [emitState] = addNetworkStateListener.mock.lastCall;
  for (const state of states) emitState(state);
  return values;
}

test('a repeated network state is emitted once', () => {
  expect(collectSignalValues([wifiState, wifiState, wifiState])).toEqual([true]);
});

test('a switch from Wi-Fi to cellular is emitted', () => {
  expect(collectSignalValues([wifiState, cellularState])).toEqual([true, true]);
});

test('a disconnect and a reconnect are both emitted', () => {
  expect(collectSignalValues([offlineState, wifiState])).toEqual([false, true]);
});
