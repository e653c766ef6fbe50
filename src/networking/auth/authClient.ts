import type { Language } from '../../domain/settings';
import type { Unsubscribe } from '../../platform/subscription';

export interface AuthUser {
  id: string;
  /** Whether this sign-in created the account. */
  isNew: boolean;
}

export type Credentials = { email: string; password: string } | { email: string; code: string };

/** Addresses must be normalized. Every method has a timeout and rejects only with `AuthError`. */
export interface AuthClient {
  /**
   * Reports the id of the user who has a valid session, or null, and then each change. The first
   * report waits for the network and can take a minute.
   */
  watchUserId(listener: (userId: string | null) => void): Unsubscribe;
  sendSignInCode(email: string, language: Language): Promise<void>;
  /** The first sign-in with a code creates the account. */
  signIn(credentials: Credentials): Promise<AuthUser>;
  signOut(): Promise<void>;
  fetchDisplayName(userId: string): Promise<string>;
  updateDisplayName(userId: string, displayName: string): Promise<void>;
  /** Requires a recent sign-in. Ends the sessions of the user on other devices. */
  updatePassword(userId: string, password: string): Promise<void>;
  /** Requires a recent sign-in. Deletes the account and its data on the server. */
  deleteAccount(userId: string): Promise<void>;
}
