import { z } from 'zod';
import { createTextSchema, timestampSchema, uuidSchema } from '../common/field-schemas';
import { personSchema } from '../community/people';

export const notificationTypeSchema = z.enum(['follow', 'reaction', 'comment', 'coach_connected', 'routine_assigned']);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** Selects the screen that a notification opens. It is also the `data` of a push message. */
export const notificationLinkSchema = z.object({
  type: notificationTypeSchema,
  actorId: uuidSchema,
  postId: uuidSchema.nullish(),
  routineId: uuidSchema.nullish(),
});
export type NotificationLink = z.infer<typeof notificationLinkSchema>;

export const inboxNotificationSchema = notificationLinkSchema.extend({
  id: z.string(),
  actor: personSchema,
  commentText: z.string().nullable(),
  isRead: z.boolean(),
  createdAt: z.string(),
});
export type InboxNotification = z.infer<typeof inboxNotificationSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.number() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

/** Either one notification, or all that were created at or before `until`. */
export const readReceiptSchema = z.union([z.object({ id: uuidSchema }), z.object({ until: timestampSchema })]);
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

export const notificationSettingsSchema = z.record(notificationTypeSchema, z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
export const notificationSettingsUpdateSchema = z.partialRecord(notificationTypeSchema, z.boolean());

export const deviceTokenSchema = z.object({ token: createTextSchema(1, 512), platform: createTextSchema(1, 20) });
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
