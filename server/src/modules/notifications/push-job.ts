import type { InboxNotification, NotificationType } from '@ironweek/core/notifications/schemas';
import { eq } from 'drizzle-orm';
import type { Job } from '../../jobs/job-queue';
import { selectNotifications } from './inbox';
import type { PushContent } from './push-sender';
import { deviceTokens, notifications } from './tables';

const PUSH_BODIES: Record<NotificationType, string> = {
  follow: 'Started following you',
  reaction: 'Reacted to your post',
  comment: 'Commented on your post',
  coach_connected: 'Is now your client',
  routine_assigned: 'Assigned you a routine',
};

/** A push passes through a provider and shows on a lock screen, so it has a name and ids but no user text. */
function buildPushContent({ id, type, actor, postId, routineId }: InboxNotification): PushContent {
  return {
    title: actor.displayName,
    body: PUSH_BODIES[type],
    data: { id, type, actorId: actor.id, ...(postId && { postId }), ...(routineId && { routineId }) },
  };
}

/** Sends to one device, unless a sign-out, block or deletion has intervened. */
export const pushJob: Job<{ notificationId: string; loginId: string }> = {
  name: 'send-push-notification',
  async run({ adapters, database }, { notificationId, loginId }) {
    const [device] = await database.select().from(deviceTokens).where(eq(deviceTokens.loginId, loginId));
    if (!device) return;
    const { userId, token, platform } = device;
    const [notification] = await selectNotifications(database, userId, eq(notifications.id, notificationId));
    if (!notification) return;
    const result = await adapters.pushSender?.sendPush({ token, platform }, buildPushContent(notification));
    if (result === 'unregistered') await database.delete(deviceTokens).where(eq(deviceTokens.token, token));
  },
};
