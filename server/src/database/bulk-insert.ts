import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit/array';
import { definePreparedQuery, type Executor } from './database';

const ROWS_PER_STATEMENT = 500;

/**
 * Defines an insert of any number of rows as one prepared statement, whose only parameter is a JSON array.
 * `prepareInsert` receives the `SELECT` that yields the rows, in the column order of `table`.
 */
export function defineBulkInsert<Table extends PgTable>(
  table: Table,
  prepareInsert: (executor: Executor, selectRows: SQL) => { execute(values: { rows: string }): Promise<unknown> },
): (executor: Executor, rows: readonly Table['$inferSelect'][]) => Promise<void> {
  const columns = Object.entries(getTableColumns(table)).map(([name, column]) => `"${name}" ${column.getSQLType()}`);
  const selectRows = sql`select * from jsonb_to_recordset(${sql.placeholder('rows')}) as input(${sql.raw(columns.join(', '))})`;
  const getQuery = definePreparedQuery((executor) => prepareInsert(executor, selectRows));
  return async (executor, rows) => {
    for (const batch of chunk(rows, ROWS_PER_STATEMENT))
      await getQuery(executor).execute({ rows: JSON.stringify(batch) });
  };
}
