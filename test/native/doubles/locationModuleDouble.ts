// Replaces the native module under react-native-geolocation-service. Import it before the library.
import { DeviceEventEmitter, NativeModules } from 'react-native';

export const locationModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  requestAuthorization: jest.fn(),
};

export function emitPosition(coords: object, timestamp: number) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 50, longitude: 8, accuracy: 3, speed: 1, heading: 90, ...coords },
    timestamp,
  });
}

export function emitLocationError(code: number, message = 'Unable to retrieve location') {
  DeviceEventEmitter.emit('geolocationError', { code, message });
}

NativeModules.RNFusedLocation = locationModule;
