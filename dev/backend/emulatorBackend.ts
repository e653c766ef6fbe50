import axios from 'axios';
import { getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import type { Backend } from '../../src/networking/backend';
import { createFirebaseBackend } from '../../src/networking/firebaseBackend';
import type { PlatformServices } from '../../src/platform/platformServices';
import {
  EMULATOR_API_KEY,
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  getAuthEmulatorUrl,
  getFunctionsEmulatorUrl,
  LOOPBACK_HOST,
} from './emulatorConfig';

interface EmulatorBackendOptions {
  platform: Pick<PlatformServices, 'clock'>;
  host?: string;
  persistence?: Persistence;
  /** While it returns false, requests to the functions fail as `unreachable`. */
  isOnline?(): boolean;
}

/** Each call creates an independent client, like a separate device. */
export function createEmulatorBackend({
  platform: { clock },
  host = LOOPBACK_HOST,
  persistence = inMemoryPersistence,
  isOnline = () => true,
}: EmulatorBackendOptions): Backend {
  const app = initializeApp(
    { apiKey: EMULATOR_API_KEY, projectId: EMULATOR_PROJECT_ID },
    `emulator-client-${getApps().length}`,
  );
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, getAuthEmulatorUrl(host), { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore);

  const httpClient = axios.create({ baseURL: getFunctionsEmulatorUrl(host), proxy: false });
  httpClient.interceptors.request.use(config =>
    isOnline() ? config : Promise.reject(new Error('isOnline returned false')),
  );
  return createFirebaseBackend({ auth, firestore, httpClient, clock });
}
