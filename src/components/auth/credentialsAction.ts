import type { Credentials } from '../../networking/auth/authClient';

/** What a form does with a password or a code. */
export interface CredentialsAction {
  label: string;
  /** A destructive action is submitted only by its button, never from the keyboard. */
  isDestructive?: boolean;
  onSubmit(credentials: Credentials): Promise<void>;
}
