import type { Page } from '@ironweek/core/common/pagination';
import type { ApiClient } from '@ironweek/dev/server/api-client';

/** Follows `nextCursor` through every page of the list at `path`. */
export async function listAllItems<Item>(client: ApiClient, path: string, limit = 100): Promise<Item[]> {
  const items: Item[] = [];
  const separator = path.includes('?') ? '&' : '?';
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<Item> = (await client.get<Page<Item>>(`${path}${separator}limit=${limit}&cursor=${cursor}`)).body;
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
