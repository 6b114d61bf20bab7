import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import type { ServerContext } from '../../server-context';
import { pushJob } from './push-job';
import { getNotificationSettings } from './settings';
import { deviceTokens, notifications } from './tables';

/** `coach_connected` goes to the coach; `routineId` names the trainee's copy. */
export type NotificationEvent = { recipientId: string; actorId: string } & (
  | { type: 'follow' | 'coach_connected' }
  | { type: 'reaction'; postId: string }
  | { type: 'comment'; postId: string; commentId: string }
  | { type: 'routine_assigned'; routineId: string }
);

async function deliverNotification({ adapters, database, jobQueue }: ServerContext, event: NotificationEvent) {
  if (!(await getNotificationSettings(database, event.recipientId))[event.type]) return;
  const [notification] = await database.insert(notifications).values(event).onConflictDoNothing().returning();
  if (!notification || !adapters.pushSender) return;
  const devices = await database.select().from(deviceTokens).where(eq(deviceTokens.userId, event.recipientId));
  for (const { loginId } of devices) await jobQueue.enqueueJob(pushJob, { notificationId: notification.id, loginId });
}

/**
 * Adds `event` to the recipient's inbox and queues a push to each of their devices, unless they disabled its type.
 * Call it after the commit of the action. It never rejects, because that action has succeeded.
 */
export async function sendNotification(context: ServerContext, event: NotificationEvent): Promise<void> {
  if (event.recipientId === event.actorId) return;
  await deliverNotification(context, event).catch((error: unknown) => {
    context.logger.warn({ err: error, type: event.type }, 'notification was not delivered');
  });
}

export async function deleteNotificationsBetween(executor: Executor, firstId: string, secondId: string): Promise<void> {
  const userIds = [firstId, secondId];
  await executor
    .delete(notifications)
    .where(and(inArray(notifications.recipientId, userIds), inArray(notifications.actorId, userIds)));
}

export async function deleteExpiredNotifications({ database }: ServerContext): Promise<void> {
  await database.delete(notifications).where(lt(notifications.createdAt, sql`now() - interval '90 days'`));
}
