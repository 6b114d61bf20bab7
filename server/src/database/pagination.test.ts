import { createTestServer } from '@ironweek/test/server/test-server';
import { expect, it } from 'vitest';
import { users } from '../modules/accounts/tables';
import { buildPage, decodeCursor, defineKeyset, encodeCursor, timestampKeySchema } from './pagination';

const { database } = await createTestServer();
await database.insert(users).values(
  [1, 1, 1, 2, 2, 3].map((day, index) => ({
    email: `${index}@example.com`,
    passwordHash: '',
    displayName: 'Sam',
    searchName: 'sam',
    createdAt: `2027-01-0${day}T00:00:00.123Z`,
  })),
);

it.each(['asc', 'desc'] as const)(
  'pages through tied timestamps in %s order, without an empty last page',
  async (direction) => {
    const keyset = defineKeyset(direction, [users.createdAt, users.id], timestampKeySchema);
    const selectRows = (cursor?: string) =>
      database
        .select()
        .from(users)
        .where(keyset.buildCondition(cursor))
        .orderBy(...keyset.orderBy);
    const pages = [];
    let cursor: string | undefined;
    do {
      const page = buildPage(await selectRows(cursor).limit(3), 2, (row) => [row.createdAt, row.id]);
      pages.push(page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    expect(pages).toHaveLength(3);
    expect(pages.flat()).toEqual(await selectRows());
  },
);

it.each(['%%%', encodeCursor([]), encodeCursor(['2027-02-30T00:00:00Z', '1'])])('refuses the cursor %s', (cursor) => {
  expect(() => decodeCursor(cursor, timestampKeySchema)).toThrow(
    expect.objectContaining({ code: 'invalid_cursor', statusCode: 400 }),
  );
});
