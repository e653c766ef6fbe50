import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { nativeDevice } from '../../src/platform/native/nativeDevice';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['an Android app switch', ['background', 'active'], [false, true]],
  ['an iOS app switch', ['inactive', 'background', 'inactive', 'active'], [false, true]],
  ['an iOS system prompt', ['inactive', 'active'], []],
])('reports the foreground transitions of %s', (_, appStates, expectedValues) => {
  const values = [];
  nativeDevice.watchForeground(isForeground => values.push(isForeground));

  appStates.forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(values).toEqual(expectedValues);
});

test('reports connectivity changes and treats unknown reachability as online', () => {
  const values = [];
  nativeDevice.watchConnectivity(isOnline => values.push(isOnline));

  [
    { isConnected: true, isInternetReachable: null },
    { isConnected: true, isInternetReachable: true },
    { isConnected: true, isInternetReachable: false },
    { isConnected: false, isInternetReachable: null },
    { isConnected: true, isInternetReachable: true },
  ].forEach(NetInfo.addEventListener.mock.lastCall[0]);

  expect(values).toEqual([true, false, true]);
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', (isEnabled, expectedFunction) => {
  nativeDevice.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes the theme preference %s to the system as %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeDevice.setSystemUiTheme(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test("triggers the system's warning haptic", () => {
  nativeDevice.triggerHaptic('warning');

  expect(trigger).toHaveBeenCalledWith('notificationWarning');
});
