// Replaces the native module under react-native-quick-base64. Import it before the library.
import { Buffer } from 'node:buffer';
import { NativeModules } from 'react-native';

NativeModules.QuickBase64 = {
  base64FromArrayBuffer: (buffer: ArrayBuffer) => Buffer.from(buffer).toString('base64'),
  base64ToArrayBuffer: (base64: string) => Uint8Array.from(Buffer.from(base64, 'base64')).buffer,
};
