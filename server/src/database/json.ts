import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Builds a JSON object in SQL. The keys of `fields` must be constants, because they are not escaped. */
export function buildJsonObject<Result>(fields: Record<keyof Result & string, SQLWrapper>): SQL<Result> {
  const pairs = Object.entries<SQLWrapper>(fields).map(([key, value]) => sql`${sql.raw(`'${key}'`)}, ${value}`);
  return sql<Result>`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Selects `item` for each row of `clauses`, which start with `from`, as one JSON array in their order. */
export function selectJsonArray<Item>(item: SQL<Item>, clauses: SQL): SQL<Item[]> {
  return sql<Item[]>`array_to_json(array(select ${item} ${clauses}))`;
}
