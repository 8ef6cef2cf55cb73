import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { network } from './network';

jest.mock('expo-network');

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const WIFI_BEFORE_SIGN_IN = { ...WIFI, isInternetReachable: false };
const MOBILE_DATA = { ...WIFI, type: 'CELLULAR' };
const NOTHING = { type: 'NONE', isConnected: false, isInternetReachable: false };

function listenOn(state) {
  const listener = jest.fn();
  network.onChange(listener);
  const [announce] = addNetworkStateListener.mock.lastCall;
  announce(state);
  return { announce, listener: listener.mockClear() };
}

test('the same network announced again is no change', () => {
  const { announce, listener } = listenOn(WIFI);

  announce({ ...WIFI });

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['losing the network', WIFI, NOTHING, false],
  ['moving from Wi-Fi to mobile data', WIFI, MOBILE_DATA, true],
  ['signing in to a Wi-Fi network', WIFI_BEFORE_SIGN_IN, WIFI, true],
])('%s is a change', (_change, before, after, isOnline) => {
  const { announce, listener } = listenOn(before);

  announce(after);

  expect(listener.mock.calls).toEqual([[isOnline]]);
});

test('a change that a suspended app missed is heard when it comes back', async () => {
  const { listener } = listenOn(NOTHING);
  const [, changeState] = AppState.addEventListener.mock.lastCall;
  getNetworkStateAsync.mockResolvedValue(WIFI);

  changeState('active');
  await new Promise(setImmediate);

  expect(listener.mock.calls).toEqual([[true]]);
});
