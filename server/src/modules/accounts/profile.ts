import type { ProfileUpdate } from '@ironweek/core/accounts/user';
import type { Database } from '../../database/database';
import { attachMedia, detachMedia } from '../media/service';
import { lockUser, updateUser, type UserRow } from './users';

export async function updateProfile(database: Database, userId: string, changes: ProfileUpdate): Promise<UserRow> {
  return database.transaction(async (transaction) => {
    if (changes.avatarUrl !== undefined) {
      const { avatarUrl: previousUrl } = await lockUser(transaction, userId);
      if (previousUrl) await detachMedia(transaction, userId, previousUrl);
      if (changes.avatarUrl) await attachMedia(transaction, userId, changes.avatarUrl, { purpose: 'avatar' });
    }
    return updateUser(transaction, userId, changes);
  });
}
