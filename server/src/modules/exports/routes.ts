import { Readable } from 'node:stream';
import type { ServerModule } from '../../server-module';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { generateAccountJson } from './account-json';
import { generateWorkoutCsv } from './workout-csv';

const EXPORT_LIMIT: RateLimit = { name: 'export', maxAttempts: 30, windowSec: 3600 };

const EXPORTS = [
  {
    fileName: 'account.json',
    summary: 'Export everything that the user owns as JSON',
    mimeType: 'application/json',
    generateContent: generateAccountJson,
  },
  {
    fileName: 'workouts.csv',
    summary: 'Export the completed sessions as CSV',
    mimeType: 'text/csv',
    generateContent: generateWorkoutCsv,
  },
];

export const exportsModule: ServerModule = {
  registerRoutes(app, context) {
    for (const { fileName, summary, mimeType, generateContent } of EXPORTS) {
      app.get(`/exports/${fileName}`, { schema: { summary, produces: [mimeType] } }, async (request, reply) => {
        await consumeRateLimit(context, EXPORT_LIMIT, request.user.id);
        return reply
          .type(`${mimeType}; charset=utf-8`)
          .header('content-disposition', `attachment; filename="ironweek-${fileName}"`)
          .send(Readable.from(generateContent(context.database, request.user.id), { objectMode: false }));
      });
    }
  },
};
