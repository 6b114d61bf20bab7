import { randomUUID } from 'node:crypto';
import { AccountManager } from '@ironweek/app/services/account/account-manager';
import type { Account } from '@ironweek/app/services/account/open-account';
import { createHttpClient } from '@ironweek/app/services/api/http-client';
import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { type Entity, type EntityType, getEntityDefinition, type MonthlyType } from '@ironweek/core/sync/registry';
import { FaultyNetwork } from './faulty-network';
import { FaultyStorage, StorageFaults } from './faulty-storage';

export interface Credentials {
  email: string;
  password: string;
}

/** The app's real data layer against the API at `apiBaseUrl`. It syncs only when `sync` is called. */
export class TestPhone {
  readonly storedValues = new Map<string, string>();
  readonly secureValues = new Map<string, string>();
  readonly network = new FaultyNetwork();
  /** Those of the current process; `launch` replaces them. */
  storageFaults = new StorageFaults();
  manager: AccountManager;
  getNowMs = () => Date.now();

  constructor(private readonly apiBaseUrl: string) {
    this.manager = this.createManager();
  }

  get account(): Account {
    const { account, status } = this.manager.state;
    if (!account) throw new Error(`expected the status signedIn, received ${status}`);
    return account;
  }

  get engine() {
    return this.account.engine;
  }

  get entities() {
    return this.engine.entities;
  }

  get queueEntries() {
    return this.entities.queue.listEntries();
  }

  /** Kills the current process and starts another on the same storage. */
  async launch(initialFaults: Partial<StorageFaults> = {}): Promise<void> {
    this.storageFaults.isKilled = true;
    await this.manager.stop();
    this.storageFaults = Object.assign(new StorageFaults(), initialFaults);
    this.manager = this.createManager();
    await this.manager.start();
  }

  async signUp(): Promise<Credentials> {
    const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    await this.manager.signUp({ ...credentials, displayName: 'Test Lifter', disclaimerAccepted: true });
    return credentials;
  }

  sync(): Promise<void> {
    return this.engine.syncNow();
  }

  async listAll<Type extends EntityType>(type: Type): Promise<readonly Entity<Type>[]> {
    if (getEntityDefinition(type).isMonthly)
      await this.entities.loadRange(type as MonthlyType, '1970-01-01', '2199-12-31');
    return this.entities.list(type);
  }

  private createManager(): AccountManager {
    const { storageFaults } = this;
    return new AccountManager({
      storage: new FaultyStorage(this.storedValues, storageFaults),
      secureStorage: new FaultyStorage(this.secureValues, storageFaults),
      sendRequest: createHttpClient({
        baseURL: this.apiBaseUrl,
        adapter: (config) =>
          storageFaults.isKilled ? Promise.reject(new Error('the process was killed')) : this.network.send(config),
      }),
      lookupCatalogExercise: getCatalogExercise,
      getNowMs: () => this.getNowMs(),
      onChange: () => {},
    });
  }
}

/** Signs in on a new phone and completes its first sync. */
export async function createSignedInPhone(apiBaseUrl: string, credentials: Credentials): Promise<TestPhone> {
  const phone = new TestPhone(apiBaseUrl);
  await phone.launch();
  await phone.manager.signIn(credentials);
  await phone.sync();
  return phone;
}
