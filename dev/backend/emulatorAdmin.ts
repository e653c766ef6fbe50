import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID } from './emulatorConfig';
import { ADMIN_SDK_ENVIRONMENT } from './emulatorEnvironment';

// The Admin SDK takes the addresses of the emulators only from the environment.
Object.assign(process.env, ADMIN_SDK_ENVIRONMENT);

const adminApp = initializeApp({ projectId: EMULATOR_PROJECT_ID }, 'emulator-admin');

export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

export interface EmulatorUser {
  id: string;
  email: string;
  password: string;
}

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Creates a user in the state after a first sign-in by code and setting a password. */
export async function createVerifiedUser({
  email = generateEmail(),
  password = 'emulator-password',
  displayName = '',
} = {}): Promise<EmulatorUser> {
  const { uid } = await adminAuth.createUser({ email, password, emailVerified: true });
  const profile = { email, displayName, createdAt: new Date().toISOString() };
  await adminFirestore.doc(`users/${uid}`).set(profile);
  return { id: uid, email, password };
}
