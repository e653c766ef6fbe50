import type { Account } from '../../src/domain/account';
import type { Language } from '../../src/domain/settings';
import type { AuthClient, AuthUser, Credentials } from '../../src/networking/auth/authClient';
import { AuthError, type AuthErrorReason } from '../../src/networking/auth/AuthError';
import { createEmitter, type Unsubscribe } from '../../src/platform/subscription';

const FIRST_CODE = 482_913;

interface FakeUser extends Account {
  password: string | null;
}

interface SentCode {
  email: string;
  language: Language;
  code: string;
}

export class FakeAuthClient implements AuthClient {
  /** While set, every request rejects with this reason. */
  failureReason: AuthErrorReason | null = null;
  /** While true, no request settles and `watchUserId` makes no first report. */
  isStalled = false;
  isSignInRecent = false;
  signedInUserId: string | null = null;
  users: FakeUser[] = [];
  readonly sentCodes: SentCode[] = [];
  private readonly userIdEmitter = createEmitter<string | null>();

  addUser(account: Account, password: string | null): FakeUser {
    const user = { ...account, password };
    this.users.push(user);
    return user;
  }

  setSignedInUserId(userId: string | null): void {
    this.signedInUserId = userId;
    this.userIdEmitter.emitEvent(userId);
  }

  getLatestCode(email: string): string | undefined {
    return this.sentCodes.findLast(sentCode => sentCode.email === email)?.code;
  }

  watchUserId(listener: (userId: string | null) => void): Unsubscribe {
    if (!this.isStalled) {
      listener(this.signedInUserId);
    }
    return this.userIdEmitter.addListener(listener);
  }

  async sendSignInCode(email: string, language: Language): Promise<void> {
    await this.simulateNetwork();
    this.sentCodes.push({ email, language, code: String(FIRST_CODE + this.sentCodes.length) });
  }

  async signIn(credentials: Credentials): Promise<AuthUser> {
    await this.simulateNetwork();
    const isNew = this.users.every(user => user.email !== credentials.email);
    const { id } = this.verifyCredentials(credentials);
    this.isSignInRecent = true;
    this.setSignedInUserId(id);
    return { id, isNew };
  }

  async signOut(): Promise<void> {
    this.setSignedInUserId(null);
  }

  async fetchDisplayName(userId: string): Promise<string> {
    return (await this.getSignedInUser(userId)).displayName;
  }

  async updateDisplayName(userId: string, displayName: string): Promise<void> {
    const user = await this.getSignedInUser(userId);
    user.displayName = displayName;
  }

  async updatePassword(userId: string, password: string): Promise<void> {
    const user = await this.getRecentlySignedInUser(userId);
    user.password = password;
  }

  async deleteAccount(userId: string): Promise<void> {
    const deletedUser = await this.getRecentlySignedInUser(userId);
    this.users = this.users.filter(user => user !== deletedUser);
  }

  private async simulateNetwork(): Promise<void> {
    if (this.isStalled) {
      await new Promise(() => undefined);
    }
    if (this.failureReason !== null) {
      throw new AuthError(this.failureReason);
    }
  }

  private verifyCredentials(credentials: Credentials): FakeUser {
    const { email } = credentials;
    const user = this.users.find(candidate => candidate.email === email);
    if ('password' in credentials) {
      if (user?.password !== credentials.password) {
        throw new AuthError('wrongPassword');
      }
      return user;
    }
    if (credentials.code !== this.getLatestCode(email)) {
      throw new AuthError('wrongCode');
    }
    return user ?? this.addUser({ id: `user-${credentials.code}`, email, displayName: '' }, null);
  }

  private async getSignedInUser(userId: string): Promise<FakeUser> {
    await this.simulateNetwork();
    const user = this.users.find(candidate => candidate.id === this.signedInUserId);
    if (user?.id !== userId) {
      throw new AuthError('signInRequired');
    }
    return user;
  }

  private async getRecentlySignedInUser(userId: string): Promise<FakeUser> {
    const user = await this.getSignedInUser(userId);
    if (!this.isSignInRecent) {
      throw new AuthError('signInRequired');
    }
    return user;
  }
}
