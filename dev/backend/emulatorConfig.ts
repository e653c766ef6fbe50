import firebaseConfig from '../../firebase.json';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from real projects. */
export const EMULATOR_PROJECT_ID = 'demo-rollmap';
export const EMULATOR_API_KEY = 'demo-api-key';
export const EMULATOR_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

export function getAuthEmulatorUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.auth}`;
}

export function getFunctionsEmulatorUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/${EMULATOR_REGION}`;
}
