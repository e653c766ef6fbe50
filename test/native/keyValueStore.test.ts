import { createMMKV } from 'react-native-mmkv';
import { openNativeKeyValueStore } from '../../src/platform/native/nativeKeyValueStore';

// Under Jest the library uses its own in-memory implementation, but it still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

let store;

beforeEach(() => {
  store = openNativeKeyValueStore('records');
  store.setString('first', 'Süd');
  store.setString('second', 'Nord');
});

test('opens the store with recovery from checksum errors', () => {
  expect(createMMKV).toHaveBeenCalledWith({ id: 'records', recoveryStrategy: 'recover-on-error' });
});

test('returns a stored value', () => {
  expect(store.getString('first')).toBe('Süd');
});

test('removes one key', () => {
  store.removeKey('first');

  expect(store.listKeys()).toEqual(['second']);
});

test('removes all keys', () => {
  store.removeAllKeys();

  expect(store.listKeys()).toEqual([]);
});
