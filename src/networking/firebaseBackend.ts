import type { AxiosInstance } from 'axios';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Clock } from '../platform/clock';
import { createApiClient } from './apiClient';
import { createFirebaseAuthClient } from './auth/firebaseAuthClient';
import { createTokenSource } from './auth/firebaseSession';
import type { Backend } from './backend';
import { createFunctionsReportStore } from './reports/functionsReportStore';

interface FirebaseBackendOptions {
  auth: Auth;
  firestore: Firestore;
  httpClient: AxiosInstance;
  clock: Clock;
}

export function createFirebaseBackend({
  auth,
  firestore,
  httpClient,
  clock,
}: FirebaseBackendOptions): Backend {
  const apiClient = createApiClient({ httpClient, tokenSource: createTokenSource(auth), clock });
  return {
    apiClient,
    authClient: createFirebaseAuthClient({ auth, firestore, apiClient, clock }),
    reportStore: createFunctionsReportStore(apiClient),
  };
}
