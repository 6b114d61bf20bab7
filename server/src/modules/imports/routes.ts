import { createPageSchema, pageQuerySchema } from '@ironweek/core/common/pagination';
import {
  type ImportChoices,
  importChoicesSchema,
  importOptionsSchema,
  importReportSchema,
  MAX_IMPORT_BYTES,
  pastImportSchema,
} from '@ironweek/core/transfer/schemas';
import { z } from 'zod';
import { ApiError } from '../../common/api-error';
import { idParamsSchema, noContentResponse } from '../../common/route-schemas';
import { fileUploadSchema, readUpload, type Upload } from '../../common/uploads';
import type { ServerModule } from '../../server-module';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { LargeFileQueue } from './large-file-queue';
import { listImports, undoImport } from './past-imports';
import { resumeImports } from './resume-imports';
import { importHistory } from './service';

const IMPORT_LIMIT: RateLimit = { name: 'import', maxAttempts: 120, windowSec: 3600 };
const MAX_CHOICES_BYTES = 128 * 1024;
const CHOICES_FORMAT = `JSON of at most ${MAX_CHOICES_BYTES} bytes: { matches?: { name, exerciseId }[], uncountedLines?: number[] }`;
const LARGE_FILE_BYTES = 2 * 1024 * 1024;

function parseChoices(field: unknown = {}): ImportChoices {
  try {
    return importChoicesSchema.parse(typeof field === 'string' ? JSON.parse(field) : field);
  } catch {
    throw new ApiError('invalid_request', `choices must be ${CHOICES_FORMAT}`);
  }
}

export const importsModule: ServerModule = {
  jobs: [{ name: 'resume-imports', schedule: '* * * * *', run: resumeImports }],

  registerRoutes(app, context) {
    const largeFileQueue = new LargeFileQueue();

    app.post(
      '/imports',
      {
        schema: {
          summary: 'Import or preview a CSV export of Strong, Hevy, FitNotes or Ironweek',
          description: `The optional text field \`choices\` precedes the file. It is ${CHOICES_FORMAT}.`,
          ...fileUploadSchema,
          querystring: importOptionsSchema.extend({ dryRun: z.stringbool().default(false) }),
          response: { 200: importReportSchema },
        },
      },
      async (request) => {
        await consumeRateLimit(context, IMPORT_LIMIT, request.user.id);
        const readFile = () => readUpload(request, MAX_IMPORT_BYTES, MAX_CHOICES_BYTES);
        const importFile = async ({ content, fields }: Upload) =>
          importHistory(context.database, request.user, {
            ...request.query,
            content,
            choices: parseChoices(fields.choices),
          });
        const isSmallFile = Number(request.headers['content-length']) <= LARGE_FILE_BYTES;
        return isSmallFile ? importFile(await readFile()) : largeFileQueue.runTask(readFile, importFile);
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
