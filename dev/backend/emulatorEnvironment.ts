import { EMULATOR_PORTS, LOOPBACK_HOST } from './emulatorConfig';

/** Stops Google's libraries from probing for a cloud metadata server. */
export const NO_METADATA_ENVIRONMENT = { METADATA_SERVER_DETECTION: 'none' };

export const ADMIN_SDK_ENVIRONMENT = {
  ...NO_METADATA_ENVIRONMENT,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
};
