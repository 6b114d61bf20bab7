import { routineSchema } from '@ironweek/core/routines/schemas';
import { ROUTINE_FOCUSES } from '@ironweek/core/suggestions/routine-templates';
import { z } from 'zod';
import type { ServerModule } from '../../server-module';
import { suggestRoutineForUser } from './service';

const suggestionRequestSchema = z
  .object({
    focus: z.enum(ROUTINE_FOCUSES).optional(),
    seed: z
      .int32()
      .min(0)
      .optional()
      .describe('0, the default, yields the staple lifts; other values yield variations'),
  })
  .nullish();

export const routinesModule: ServerModule = {
  registerRoutes(app, { database }) {
    app.post(
      '/routines/suggestions',
      {
        schema: {
          summary: "Suggest an unsaved routine from the user's goal, level, equipment and active injuries",
          body: suggestionRequestSchema,
          response: { 200: routineSchema.extend({ ownerId: z.string() }) },
        },
      },
      (request) => suggestRoutineForUser(database, request.user.id, request.body ?? {}),
    );
  },
};
