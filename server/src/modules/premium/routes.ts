import { purchaseReceiptSchema } from '@ironweek/core/accounts/premium';
import { userSchema } from '@ironweek/core/accounts/user';
import type { ServerModule } from '../../server-module';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { redeemReceipt, releasePurchases } from './service';

const RECEIPT_LIMIT: RateLimit = { name: 'receipt', maxAttempts: 30, windowSec: 3600 };

export const premiumModule: ServerModule = {
  handleAccountDeletion: releasePurchases,

  registerRoutes(app, context) {
    app.post(
      '/me/premium',
      {
        schema: {
          summary: 'Unlock Premium with a receipt',
          body: purchaseReceiptSchema,
          response: { 200: userSchema },
        },
      },
      async (request) => {
        await consumeRateLimit(context, RECEIPT_LIMIT, request.user.id);
        return redeemReceipt(context, request.user.id, request.body);
      },
    );
  },
};
