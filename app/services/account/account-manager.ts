import { authResponseSchema, type SignInRequest, type SignUpRequest } from '@ironweek/core/accounts/credentials';
import type { PasswordReset } from '@ironweek/core/accounts/password-reset';
import { noop } from 'es-toolkit/function';

import { createChunkedStorage } from '../storage/chunked-storage';
import { ScopedStorage } from '../storage/scoped-storage';
import { createSerialExecutor } from '../storage/serial-executor';
import { DEVICE_KEY_PREFIX, SECURE_TOKENS_KEY } from '../storage/storage-keys';
import { openSynchronousStorage, type SynchronousStorage } from '../storage/synchronous-storage';
import {
  type Account,
  type AccountDependencies,
  initializeAccountData,
  openAccount,
  removeAccountData,
} from './open-account';
import { type CloseReason, type Login, parseLogin, readTokens, saveTokens } from './stored-state';

/** `failed` means that the phone's storage could not be read. */
export type AccountStatus = 'starting' | 'locked' | 'signedOut' | 'signedIn' | 'failed';

export interface AccountState {
  status: AccountStatus;
  login: Login | null;
  /** Present exactly while `status` is `signedIn`. */
  account: Account | null;
  deviceStores: SynchronousStorage | null;
  /** Whether the last background write, such as that of a workout draft, failed. */
  hasStorageError: boolean;
}

interface AccountManagerOptions extends AccountDependencies {
  /** Awaited before `status` becomes `signedIn`. */
  onAccountOpened?(account: Account): Promise<void>;
  onAccountClosed?(reason: CloseReason): void;
}

/** Owns the transitions between signed out, locked and signed in. They run one at a time. */
export class AccountManager {
  state: AccountState = { status: 'starting', login: null, account: null, deviceStores: null, hasStorageError: false };
  private readonly options: AccountManagerOptions;
  private readonly runSerially = createSerialExecutor();
  private readonly onWriteSettled = (error: unknown) => {
    if (this.state.hasStorageError !== (error !== null)) this.setState({ hasStorageError: error !== null });
  };

  constructor(options: AccountManagerOptions) {
    this.options = { ...options, storage: createChunkedStorage(options.storage) };
  }

  /** Restores the last login. With the lock enabled, it reads neither tokens nor account data until `unlock`. */
  start(): Promise<void> {
    return this.runStartupStep(async () => {
      const { storage } = this.options;
      const deviceStorage = new ScopedStorage(storage, DEVICE_KEY_PREFIX, await storage.listKeys());
      const login = parseLogin((await deviceStorage.read('state')).get('login'));
      this.setState({ login, deviceStores: await openSynchronousStorage(deviceStorage, this.onWriteSettled) });

      if (!login) this.setState({ status: 'signedOut' });
      else if (login.closeReason) await this.closeLogin(login.closeReason);
      else if (login.isLockEnabled) this.setState({ status: 'locked' });
      else await this.openLogin(login);
    });
  }

  unlock(): Promise<void> {
    return this.runStartupStep(async () => {
      if (this.state.status === 'locked' && this.state.login) await this.openLogin(this.state.login);
    });
  }

  /** Stops all background work and leaves the stored data as it is. */
  stop(): Promise<void> {
    return this.runSerially(async () => this.state.account?.close());
  }

  signUp(request: SignUpRequest): Promise<void> {
    return this.authenticate('/auth/signup', request);
  }

  signIn(request: SignInRequest): Promise<void> {
    return this.authenticate('/auth/login', request);
  }

  resetPassword(request: PasswordReset): Promise<void> {
    return this.authenticate('/auth/password-reset', request);
  }

  /** Ends the login on the phone, and on the server too if it can be reached. While locked, the tokens are removed unread. */
  signOut(reason: CloseReason = 'signed_out'): Promise<void> {
    return this.runSerially(async () => {
      const { secureStorage, sendRequest } = this.options;
      const { login, status } = this.state;
      const tokens = login && status !== 'locked' && (await readTokens(secureStorage, login.userId));
      await this.closeLogin(reason);
      if (!tokens || reason === 'deleted') return;
      sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken: tokens.refreshToken } }).catch(noop);
    });
  }

  setLockEnabled(isLockEnabled: boolean): Promise<void> {
    return this.runSerially(async () => {
      if (this.state.login) await this.saveLogin({ ...this.state.login, isLockEnabled });
    });
  }

  private async runStartupStep(step: () => Promise<void>): Promise<void> {
    try {
      await this.runSerially(step);
    } catch (error) {
      this.setState({ status: 'failed' });
      throw error;
    }
  }

  private async authenticate(url: string, data: SignInRequest | PasswordReset): Promise<void> {
    const { storage, secureStorage, sendRequest, getNowMs } = this.options;
    const { user, ...tokenPair } = authResponseSchema.parse(await sendRequest({ method: 'POST', url, data }));
    const isNewAccount = url === '/auth/signup';
    await this.runSerially(async () => {
      if (this.state.account) await this.closeLogin('expired');
      const previousLogin = this.state.login?.userId === user.id ? this.state.login : null;
      const login: Login = {
        userId: user.id,
        email: user.email,
        isLockEnabled: previousLogin?.isLockEnabled ?? false,
        closeReason: null,
      };
      await initializeAccountData(storage, user, isNewAccount);
      await saveTokens(secureStorage, user.id, { ...tokenPair, receivedAtMs: getNowMs() });
      await this.saveLogin(login);
      await this.openLogin(login);
    });
  }

  private async openLogin(login: Login): Promise<void> {
    const account: Account | null = await openAccount(login, this.options, {
      onWriteSettled: this.onWriteSettled,
      onLoginRejected: (errorCode) => {
        this.runSerially(async () => {
          if (this.state.account !== account) return;
          await this.closeLogin(errorCode === 'account_deleted' ? 'deleted' : 'expired');
        }).catch(this.onWriteSettled);
      },
    });
    if (!account) return this.closeLogin('expired');
    await this.options.onAccountOpened?.(account);
    this.setState({ status: 'signedIn', account });
  }

  private async closeLogin(closeReason: CloseReason): Promise<void> {
    const { account } = this.state;
    if (!this.state.login) return;
    const login = { ...this.state.login, closeReason };
    // A full storage must not prevent signing out; removing the tokens ends the login in any case.
    await Promise.allSettled([account?.stores.flush(), this.saveLogin(login)]);
    account?.close();
    this.setState({ status: 'signedOut', account: null, login, hasStorageError: false });
    this.options.onAccountClosed?.(closeReason);

    await this.options.secureStorage.removeItem(SECURE_TOKENS_KEY);
    if (closeReason === 'expired') return;
    await removeAccountData(this.options.storage, login.userId, { keepUnsynced: closeReason === 'signed_out' });
    await this.saveLogin(null);
  }

  private async saveLogin(login: Login | null): Promise<void> {
    const deviceStorage = new ScopedStorage(this.options.storage, DEVICE_KEY_PREFIX, []);
    await deviceStorage.write('state', 'login', login && JSON.stringify(login));
    this.setState({ login });
  }

  private setState(changes: Partial<AccountState>): void {
    this.state = { ...this.state, ...changes };
    this.options.onChange();
  }
}
