import { coachLinkSchema } from '@ironweek/core/coach/links';
import { privacySettingsSchema } from '@ironweek/core/community/profile';
import { notificationSettingsSchema } from '@ironweek/core/notifications/schemas';
import { foodSchema } from '@ironweek/core/nutrition/schemas';
import type { QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { hasShape } from '../storage/shape-check';

const storedQuerySchema = z.object({
  queryKey: z.array(z.string()),
  queryHash: z.string(),
  state: z.object({ status: z.literal('success'), dataUpdatedAt: z.number() }),
});

function findDataSchema([resource, path]: QueryKey): z.ZodType | undefined {
  if (resource === 'coach-link') return coachLinkSchema.nullable();
  if (resource === 'foods') return foodSchema;
  if (path === '/me/privacy') return privacySettingsSchema;
  return path === '/me/notification-settings' ? notificationSettingsSchema : undefined;
}

/** Omits each query that `findDataSchema` lacks or that has another shape. Throws when `text` has no list of queries. */
export function parseQueryCache(text: string): PersistedClient {
  const cache = JSON.parse(text) as PersistedClient;
  const queries = cache.clientState.queries.filter((query) => {
    const dataSchema = hasShape(storedQuerySchema, query) && findDataSchema(query.queryKey);
    return dataSchema && hasShape(dataSchema, query.state.data);
  });
  return { ...cache, clientState: { mutations: [], queries } };
}
