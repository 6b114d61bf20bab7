import { type Placeholder, sql, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { memoize, noop } from 'es-toolkit/function';
import pg from 'pg';
import { memoizeByInstance } from '../common/memoize-by-instance';

const CONNECTION_TIMEOUT_MS = 5_000;

/** Runs queries, on the pool or inside a transaction. */
export type Executor = Omit<NodePgDatabase, 'transaction'>;

export type Placeholders = Partial<Record<string, Placeholder>>;

export interface Database extends Executor {
  $client: pg.Pool;
  /** Commits when `run` resolves, and rolls back when it rejects. */
  transaction<Result>(run: (transaction: Executor) => Promise<Result>): Promise<Result>;
}

// One executor per connection lets `definePreparedQuery` reuse its queries across transactions.
const getConnectionExecutor = memoizeByInstance((client: pg.PoolClient) => drizzle({ client, casing: 'snake_case' }));

// Drizzle's own `transaction` does not release the connection when BEGIN fails, so cut connections exhaust the pool.
async function runTransaction<Result>(pool: pg.Pool, run: (transaction: Executor) => Promise<Result>) {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await run(getConnectionExecutor(client));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/**
 * Without the timeouts, a process that stalls inside a transaction keeps its locks, and their waiters fill every other
 * pool. The default `random_page_cost` assumes hard disks, and makes joins of a few hundred rows scan whole tables.
 */
export function configureConnection(client: pg.ClientBase): unknown {
  return client.query(
    `set lock_timeout = '30s'; set idle_in_transaction_session_timeout = '60s'; set random_page_cost = 1.1`,
  );
}

/** Connections open on demand. Close them with `database.$client.end()`. */
export function connectDatabase(databaseUrl: string, options?: pg.PoolConfig): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // An unhandled `error` event ends the process. The pool discards a cut connection, and its pending query rejects.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));

  const transaction: Database['transaction'] = (run) => runTransaction(pool, run);
  return Object.assign(drizzle({ client: pool, casing: 'snake_case' }), { transaction });
}

/**
 * Builds a query once per executor instead of once per request. Use it on hot paths, with `sql.placeholder` for
 * parameters and a unique name in `.prepare()`.
 */
export function definePreparedQuery<Query>(buildQuery: (executor: Executor) => Query): (executor: Executor) => Query {
  return memoizeByInstance(buildQuery);
}

/** A placeholder whose value the planner cannot see, so that it keeps one generic plan instead of planning each execution. */
export function createOpaquePlaceholder(name: string, sqlType: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(sqlType)})`;
}

/**
 * Like `definePreparedQuery`, for a query with optional parameters: one statement is prepared per combination of defined
 * values. `buildQuery` receives a placeholder for each of those.
 */
export function definePreparedVariants<Result>(
  name: string,
  buildQuery: (
    executor: Executor,
    placeholders: Placeholders,
  ) => { prepare(name: string): { execute(values: Record<string, unknown>): Promise<Result> } },
): (executor: Executor, values: Record<string, unknown>) => Promise<Result> {
  let variantCount = 0;
  const getVariant = memoize((keyList: string) => {
    const statementName = `${name}_${variantCount++}`;
    const placeholders = Object.fromEntries(keyList.split(',').map((key) => [key, sql.placeholder(key)]));
    return definePreparedQuery((executor) => buildQuery(executor, placeholders).prepare(statementName));
  });
  return (executor, values) => {
    const definedKeys = Object.keys(values).filter((key) => values[key] !== undefined);
    return getVariant(definedKeys.sort().join(','))(executor).execute(values);
  };
}

/** Blocks other transactions that lock the same `key` until `transaction` ends. For state without a row to lock. */
export async function lockKey(transaction: Executor, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Returns the row of a statement that always yields exactly one, such as `INSERT … RETURNING`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`expected 1 row, received ${rows.length}`);
  return row;
}
