import {
  notificationTypeSchema,
  type DeviceToken,
  type NotificationSettings,
} from '@ironweek/core/notifications/schemas';
import { and, eq } from 'drizzle-orm';
import type { Database, Executor } from '../../database/database';
import type { AuthenticatedUser } from '../accounts/authenticate-request';
import { deviceTokens, disabledNotificationTypes as disabledTypes } from './tables';

export async function getNotificationSettings(executor: Executor, userId: string): Promise<NotificationSettings> {
  const rows = await executor.select().from(disabledTypes).where(eq(disabledTypes.userId, userId));
  const entries = notificationTypeSchema.options.map((type) => [type, !rows.some((row) => row.type === type)]);
  return Object.fromEntries(entries) as NotificationSettings;
}

/** A type that `changes` omits keeps its setting. */
export function updateNotificationSettings(database: Database, userId: string, changes: Partial<NotificationSettings>) {
  return database.transaction(async (transaction) => {
    for (const type of notificationTypeSchema.options) {
      if (changes[type] === false)
        await transaction.insert(disabledTypes).values({ userId, type }).onConflictDoNothing();
      if (changes[type] === true) {
        await transaction
          .delete(disabledTypes)
          .where(and(eq(disabledTypes.userId, userId), eq(disabledTypes.type, type)));
      }
    }
    return getNotificationSettings(transaction, userId);
  });
}

/** Replaces the token of the caller's login. A token that another login registered moves to this one. */
export async function registerDeviceToken(database: Database, user: AuthenticatedUser, device: DeviceToken) {
  const row = { ...device, userId: user.id, loginId: user.loginId };
  await database.transaction(async (transaction) => {
    await transaction.delete(deviceTokens).where(eq(deviceTokens.loginId, user.loginId));
    await transaction.insert(deviceTokens).values(row).onConflictDoUpdate({ target: deviceTokens.token, set: row });
  });
}
