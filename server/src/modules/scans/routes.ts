import { MAX_IMAGE_BYTES } from '@ironweek/core/media/schemas';
import {
  MAX_SCAN_EDGE_PX,
  SCAN_TIMEOUT_MS,
  scanAllowanceSchema,
  scanResultSchema,
} from '@ironweek/core/nutrition/scan';
import type { FastifyReply } from 'fastify';
import { fileUploadSchema, readUploadedFile } from '../../common/uploads';
import type { ServerModule } from '../../server-module';
import { normalizeImage } from '../media/normalize-image';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { getScanAllowance, runCountedScan } from './allowance';
import { scanPlate } from './service';

/** Bounds the load on the model from Premium scans and failed scans, which the daily limit does not count. */
const ATTEMPT_LIMIT: RateLimit = { name: 'plate-scan', maxAttempts: 60, windowSec: 600 };

/** Aborts at the timeout or when the client disconnects, so that a result that nobody receives uses no free scan. */
function createScanSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SCAN_TIMEOUT_MS);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

export const scansModule: ServerModule = {
  registerRoutes(app, context) {
    app.post(
      '/scan',
      {
        schema: {
          summary: 'Estimate the foods in a photo of a plate',
          ...fileUploadSchema,
          response: { 200: scanResultSchema },
        },
      },
      async (request, reply) => {
        const { user } = request;
        const signal = createScanSignal(reply);
        await consumeRateLimit(context, ATTEMPT_LIMIT, user.id);
        const image = await normalizeImage(await readUploadedFile(request, MAX_IMAGE_BYTES), MAX_SCAN_EDGE_PX);
        return runCountedScan(context.database, user, Date.now(), () => scanPlate(context, user.id, image, signal));
      },
    );

    app.get(
      '/scan/allowance',
      { schema: { summary: 'Get the number of scans left today', response: { 200: scanAllowanceSchema } } },
      ({ user }) => getScanAllowance(context.database, user, Date.now()),
    );
  },
};
