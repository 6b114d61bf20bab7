import { createPageSchema, pageQuerySchema } from '@ironweek/core/common/pagination';
import {
  deviceTokenSchema,
  inboxNotificationSchema,
  notificationSettingsSchema,
  notificationSettingsUpdateSchema,
  readReceiptSchema,
  unreadCountSchema,
} from '@ironweek/core/notifications/schemas';
import { noContentResponse } from '../../common/route-schemas';
import type { ServerModule } from '../../server-module';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './inbox';
import { pushJob } from './push-job';
import { deleteExpiredNotifications, deleteNotificationsBetween } from './service';
import { getNotificationSettings, registerDeviceToken, updateNotificationSettings } from './settings';

const unreadCountResponse = { 200: unreadCountSchema };
const settingsResponse = { 200: notificationSettingsSchema };

export const notificationsModule: ServerModule = {
  jobs: [pushJob, { name: 'delete-expired-notifications', schedule: '40 3 * * *', run: deleteExpiredNotifications }],
  handleBlock: deleteNotificationsBetween,

  registerRoutes(app, { database }) {
    app.get(
      '/notifications',
      {
        schema: {
          summary: 'List the inbox',
          querystring: pageQuerySchema,
          response: { 200: createPageSchema(inboxNotificationSchema) },
        },
      },
      ({ user, query }) => listNotifications(database, user.id, query),
    );

    app.get(
      '/notifications/unread-count',
      { schema: { summary: 'Count unread notifications', response: unreadCountResponse } },
      ({ user }) => countUnreadNotifications(database, user.id),
    );

    app.post(
      '/notifications/read',
      { schema: { summary: 'Mark notifications as read', body: readReceiptSchema, response: unreadCountResponse } },
      async ({ user, body }) => {
        await markNotificationsRead(database, user.id, body);
        return countUnreadNotifications(database, user.id);
      },
    );

    app.get(
      '/me/notification-settings',
      { schema: { summary: 'Get the enabled notification types', response: settingsResponse } },
      ({ user }) => getNotificationSettings(database, user.id),
    );

    app.put(
      '/me/notification-settings',
      {
        schema: {
          summary: 'Enable or disable notification types',
          body: notificationSettingsUpdateSchema,
          response: settingsResponse,
        },
      },
      ({ user, body }) => updateNotificationSettings(database, user.id, body),
    );

    app.put(
      '/me/device-token',
      { schema: { summary: "Register this login's push token", body: deviceTokenSchema, response: noContentResponse } },
      async ({ user, body }, reply) => {
        await registerDeviceToken(database, user, body);
        return reply.code(204).send();
      },
    );
  },
};
