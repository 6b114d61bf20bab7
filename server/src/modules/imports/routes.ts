import { createPageSchema, pageQuerySchema } from '@ironweek/core/common/pagination';
import {
  type ImportChoices,
  importChoicesSchema,
  importOptionsSchema,
  importReportSchema,
  MAX_IMPORT_BYTES,
  pastImportSchema,
} from '@ironweek/core/transfer/schemas';
import { Mutex } from 'es-toolkit/promise';
import { z } from 'zod';
import { ApiError } from '../../common/api-error';
import { idParamsSchema, noContentResponse } from '../../common/route-schemas';
import { fileUploadSchema, readUpload } from '../../common/uploads';
import type { ServerModule } from '../../server-module';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { listImports, undoImport } from './past-imports';
import { importHistory } from './service';

const IMPORT_LIMIT: RateLimit = { name: 'import', maxAttempts: 120, windowSec: 3600 };
const MAX_CHOICES_BYTES = 128 * 1024;
/** A process handles one file above this size at a time, because a parsed file takes several times its size in memory. */
const LARGE_FILE_BYTES = 2 * 1024 * 1024;

function parseChoices(field: unknown = {}): ImportChoices {
  try {
    return importChoicesSchema.parse(typeof field === 'string' ? JSON.parse(field) : field);
  } catch {
    throw new ApiError(
      'invalid_request',
      `choices must be JSON of at most ${MAX_CHOICES_BYTES} bytes: { matches?: { name, exerciseId }[], uncountedLines?: number[] }`,
    );
  }
}

export const importsModule: ServerModule = {
  registerRoutes(app, context) {
    const largeFileMutex = new Mutex();

    app.post(
      '/imports',
      {
        schema: {
          summary: 'Import or preview a CSV export of Strong, Hevy, FitNotes or Ironweek',
          ...fileUploadSchema,
          querystring: importOptionsSchema.extend({ dryRun: z.stringbool().default(false) }),
          response: { 200: importReportSchema },
        },
      },
      async (request) => {
        await consumeRateLimit(context, IMPORT_LIMIT, request.user.id);
        const { content, fields } = await readUpload(request, MAX_IMPORT_BYTES, MAX_CHOICES_BYTES);
        const choices = parseChoices(fields.choices);
        const mutex = content.length > LARGE_FILE_BYTES ? largeFileMutex : undefined;
        await mutex?.acquire();
        return importHistory(context.database, request.user, { ...request.query, content, choices }).finally(() =>
          mutex?.release(),
        );
      },
    );

    app.get(
      '/imports',
      {
        schema: {
          summary: 'List the imports that can be undone, newest first',
          querystring: pageQuerySchema,
          response: { 200: createPageSchema(pastImportSchema) },
        },
      },
      (request) => listImports(context.database, request.user.id, request.query),
    );

    app.delete(
      '/imports/:id',
      { schema: { summary: 'Undo an import', params: idParamsSchema, response: noContentResponse } },
      async (request, reply) => {
        await undoImport(context.database, request.user.id, request.params.id);
        return reply.code(204).send();
      },
    );
  },
};
