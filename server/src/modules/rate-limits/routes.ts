import type { ServerModule } from '../../server-module';
import { deleteExpiredRateLimits } from './service';

export const rateLimitsModule: ServerModule = {
  jobs: [{ name: 'delete-expired-rate-limits', schedule: '10 * * * *', run: deleteExpiredRateLimits }],
};
