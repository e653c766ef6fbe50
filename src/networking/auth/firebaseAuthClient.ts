import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type Auth,
} from 'firebase/auth';
import {
  doc,
  getDoc,
  updateDoc,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore/lite';
import type { VerifyCodeResponse } from '../../domain/api/accountRequests';
import type { Language } from '../../domain/settings';
import type { Clock } from '../../platform/clock';
import { runWithTimeout } from '../../platform/runWithTimeout';
import { DEFAULT_REQUEST_TIMEOUT_MS, type ApiClient } from '../apiClient';
import type { AuthClient, AuthUser, Credentials } from './authClient';
import { AuthError, convertToAuthError } from './AuthError';
import { getSignedInUser } from './firebaseSession';

const DELETE_ACCOUNT_TIMEOUT_MS = 300_000;

interface FirebaseAuthClientOptions {
  auth: Auth;
  firestore: Firestore;
  apiClient: ApiClient;
  clock: Clock;
}

export function createFirebaseAuthClient({
  auth,
  firestore,
  apiClient,
  clock,
}: FirebaseAuthClientOptions): AuthClient {
  function guardOperation<Args extends unknown[], Result>(
    runOperation: (...args: Args) => Promise<Result>,
    timeoutMs = DEFAULT_REQUEST_TIMEOUT_MS,
  ): (...args: Args) => Promise<Result> {
    return (...args) =>
      runWithTimeout(clock, timeoutMs, () => runOperation(...args)).catch(error => {
        throw convertToAuthError(error);
      });
  }

  async function sendSignInCode(email: string, language: Language): Promise<void> {
    await apiClient.postJson({ endpointName: 'sendSignInCode', userId: null }, { email, language });
  }

  async function signInWithCode(email: string, code: string): Promise<AuthUser> {
    const request = { endpointName: 'verifySignInCode', userId: null };
    const response = await apiClient.postJson<VerifyCodeResponse>(request, { email, code });
    const { user } = await signInWithCustomToken(auth, response.customToken);
    return { id: user.uid, isNew: response.isNewUser };
  }

  async function signInWithPassword(email: string, password: string): Promise<AuthUser> {
    const { user } = await signInWithEmailAndPassword(auth, email, password);
    if (!user.emailVerified) {
      await signOut(auth);
      throw new AuthError('unverifiedEmail');
    }
    return { id: user.uid, isNew: false };
  }

  function signIn(credentials: Credentials): Promise<AuthUser> {
    return 'code' in credentials
      ? signInWithCode(credentials.email, credentials.code)
      : signInWithPassword(credentials.email, credentials.password);
  }

  async function getProfileDocument(userId: string): Promise<DocumentReference> {
    const user = await getSignedInUser(auth, userId);
    return doc(firestore, 'users', user.uid);
  }

  async function fetchDisplayName(userId: string): Promise<string> {
    const profile = await getDoc(await getProfileDocument(userId));
    return profile.get('displayName') ?? '';
  }

  async function updateDisplayName(userId: string, displayName: string): Promise<void> {
    await updateDoc(await getProfileDocument(userId), { displayName });
  }

  async function replacePassword(userId: string, password: string): Promise<void> {
    const user = await getSignedInUser(auth, userId);
    await updatePassword(user, password);
    // The functions refuse every token whose sign-in precedes the password change.
    await signInWithEmailAndPassword(auth, user.email ?? '', password);
  }

  async function deleteAccount(userId: string): Promise<void> {
    const request = { endpointName: 'deleteAccount', userId, timeoutMs: DELETE_ACCOUNT_TIMEOUT_MS };
    await apiClient.postJson(request, {});
  }

  return {
    watchUserId: listener =>
      onAuthStateChanged(auth, user => listener(user?.emailVerified ? user.uid : null)),
    sendSignInCode: guardOperation(sendSignInCode),
    signIn: guardOperation(signIn),
    signOut: guardOperation(() => signOut(auth)),
    fetchDisplayName: guardOperation(fetchDisplayName),
    updateDisplayName: guardOperation(updateDisplayName),
    updatePassword: guardOperation(replacePassword),
    deleteAccount: guardOperation(deleteAccount, DELETE_ACCOUNT_TIMEOUT_MS),
  };
}
