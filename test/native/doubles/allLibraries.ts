// Replaces every library that `createNativeServices` loads. Import it first.
import './bleModuleDouble';
import './locationModuleDouble';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemDouble'));
jest.mock('@notifee/react-native', () => ({
  AndroidForegroundServiceType: {},
  cancelNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('react-native-permissions', () => require('./permissionsDouble'));
