import { randomBytes } from 'node:crypto';
import { setTimeout as waitMs } from 'node:timers/promises';
import type { UserRecord } from 'firebase-admin/auth';
import { getErrorCode } from '../../../src/domain/getErrorCode';
import { auth, firestore, getUserDocument } from '../firebaseAdmin';

/** Firebase compares whole seconds, so a revocation spares the sessions of its own second. */
const REVOCATION_RESOLUTION_MS = 1000;

interface ProvisionedUser {
  user: UserRecord;
  isNewUser: boolean;
}

async function createOrGetUser(email: string): Promise<ProvisionedUser> {
  try {
    return { user: await auth.createUser({ email, emailVerified: true }), isNewUser: true };
  } catch (error) {
    if (getErrorCode(error) === 'auth/email-already-exists') {
      return { user: await auth.getUserByEmail(email), isNewUser: false };
    }
    throw error;
  }
}

/**
 * Anyone can register an address with a password through Firebase's public sign-up API. That
 * password and its sessions must be revoked before the account becomes verified. The account is
 * disabled meanwhile, so that a session cannot set another password before its revocation.
 */
async function claimUnverifiedUser({ uid: userId, disabled }: UserRecord): Promise<void> {
  await auth.updateUser(userId, { disabled: true, password: randomBytes(48).toString('base64') });
  await waitMs(REVOCATION_RESOLUTION_MS);
  await auth.revokeRefreshTokens(userId);
  await auth.updateUser(userId, { disabled, emailVerified: true });
}

function createMissingProfile(userId: string, email: string): Promise<void> {
  const document = getUserDocument(userId);
  return firestore.runTransaction(async transaction => {
    if (!(await transaction.get(document)).exists) {
      transaction.create(document, { email, displayName: '', createdAt: new Date().toISOString() });
    }
  });
}

/** Ensures a verified user and a profile for `email`, whose ownership the caller has proved. */
export async function provisionUser(email: string): Promise<ProvisionedUser> {
  const { user, isNewUser } = await createOrGetUser(email);
  if (!user.emailVerified) {
    await claimUnverifiedUser(user);
  }
  await createMissingProfile(user.uid, email);
  return { user, isNewUser };
}

export async function deleteUserWithData(userId: string): Promise<void> {
  // The data is deleted first, so that the user can still retry after a failure.
  await firestore.recursiveDelete(getUserDocument(userId));
  await auth.deleteUser(userId);
  // Other devices could write until the user was deleted.
  await firestore.recursiveDelete(getUserDocument(userId));
}
