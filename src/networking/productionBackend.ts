import axios from 'axios';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import type { PlatformServices } from '../platform/platformServices';
import { createPhonePersistence } from './auth/phonePersistence';
import type { Backend } from './backend';
import { createFirebaseBackend } from './firebaseBackend';

interface BackendConfig {
  apiKey?: string;
  projectId?: string;
  /** The `DEPLOY_REGION` of the functions. */
  region?: string;
}

/** Every address is HTTPS and none is configurable. Returns null when `config` lacks a value. */
export function createProductionBackend(
  { apiKey, projectId, region }: BackendConfig,
  { clock, openKeyValueStore }: Pick<PlatformServices, 'clock' | 'openKeyValueStore'>,
): Backend | null {
  if (!apiKey || !projectId || !region) {
    return null;
  }
  const app = initializeApp({ apiKey, projectId });
  return createFirebaseBackend({
    auth: initializeAuth(app, { persistence: createPhonePersistence(openKeyValueStore) }),
    firestore: getFirestore(app),
    httpClient: axios.create({ baseURL: `https://${region}-${projectId}.cloudfunctions.net` }),
    clock,
  });
}
