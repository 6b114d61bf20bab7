import { uuidSchema } from '@ironweek/core/common/field-schemas';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: uuidSchema });

/** The `response` of a route that ends with `reply.code(204).send()`. */
export const noContentResponse = { 204: z.undefined().describe('No content') };
