import { userSchema } from '@ironweek/core/accounts/user';
import type { ServerModule } from '../../server-module';
import { registerClientDataRoutes } from './client-data-routes';
import { registerClientRoutes } from './client-routes';
import { enrollCoach } from './enrollment';
import { registerInviteCodeRoutes } from './invite-code-routes';
import { deleteExpiredInviteCodes } from './invite-codes';
import { registerLinkRoutes } from './link-routes';
import { revokeLinksBetween, revokeLinksOfUser } from './links';

export const coachModule: ServerModule = {
  jobs: [{ name: 'delete-expired-invite-codes', schedule: '45 3 * * *', run: deleteExpiredInviteCodes }],
  handleBlock: revokeLinksBetween,
  handleAccountDeletion: revokeLinksOfUser,

  registerRoutes(app, context) {
    app.post(
      '/coach/enrollment',
      { schema: { summary: 'Enroll as a coach', response: { 200: userSchema } } },
      ({ user }) => enrollCoach(context.database, user.id),
    );
    registerInviteCodeRoutes(app, context);
    registerLinkRoutes(app, context);
    registerClientRoutes(app, context);
    registerClientDataRoutes(app, context);
  },
};
