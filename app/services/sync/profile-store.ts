import { type ProfileUpdate, profileUpdateSchema, type User } from '@ironweek/core/accounts/user';
import { SINGLETON_KEY } from '@ironweek/core/sync/registry';
import { omitBy } from 'es-toolkit/object';
import { isEqual, isUndefined } from 'es-toolkit/predicate';

import type { ScopedStorage } from '../storage/scoped-storage';
import { createSerialExecutor } from '../storage/serial-executor';
import type { MutationQueue } from './mutation-queue';

interface ProfileStoreOptions {
  storage: ScopedStorage;
  queue: MutationQueue;
  onChange(): void;
  onEnqueue(): void;
}

/** The signed-in user as the server last sent it, overlaid with the queued profile edits. */
export class ProfileStore {
  /** The number of calls to `setConfirmedUser`. */
  confirmationCount = 0;
  private readonly runSerially = createSerialExecutor();
  private view: { confirmedUser: User; patch: ProfileUpdate | undefined; user: User } | undefined;

  constructor(
    private confirmedUser: User,
    private readonly options: ProfileStoreOptions,
  ) {}

  /** Returns the same object for as long as its fields are the same. */
  getUser(): User {
    const { confirmedUser, view } = this;
    const patch = this.getQueuedPatch();
    if (view?.confirmedUser === confirmedUser && view.patch === patch) return view.user;
    const user = { ...confirmedUser, ...patch };
    this.view = { confirmedUser, patch, user: view && isEqual(view.user, user) ? view.user : user };
    return this.view.user;
  }

  update(changes: ProfileUpdate): Promise<void> {
    return this.runSerially(async () => {
      const patch = { ...this.getQueuedPatch(), ...profileUpdateSchema.parse(omitBy(changes, isUndefined)) };
      await this.options.queue.enqueue({ type: 'profile', key: SINGLETON_KEY, patch });
      this.options.onEnqueue();
    });
  }

  async setConfirmedUser(user: User): Promise<void> {
    this.confirmationCount += 1;
    if (isEqual(user, this.confirmedUser)) return;
    await this.options.storage.write('state', 'user', JSON.stringify(user));
    this.confirmedUser = user;
    this.options.onChange();
  }

  private getQueuedPatch(): ProfileUpdate | undefined {
    const mutation = this.options.queue.getEntry('profile', SINGLETON_KEY)?.mutation;
    return mutation?.type === 'profile' ? mutation.patch : undefined;
  }
}
