import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database, Executor } from './database/database';
import type { Job } from './jobs/job-queue';
import type { ServerContext } from './server-context';

/** A Fastify instance that infers request and response types from zod schemas. */
export type ApiServer = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

/** What a feature adds to the server. Each `modules/<feature>/routes.ts` exports one. */
export interface ServerModule {
  registerRoutes?(app: ApiServer, context: ServerContext): void | Promise<void>;
  jobs?: Job[];
  /** Runs at every start, after the migrations and under their lock. Must be idempotent. */
  prepareData?(database: Database): Promise<void>;
  /** Runs in the transaction of `DELETE /me`, for effects that cannot wait for the purge job. */
  handleAccountDeletion?(transaction: Executor, userId: string): Promise<void>;
  /** Runs in the transaction that creates a block, which holds `lockUserPair`. */
  handleBlock?(transaction: Executor, blockerId: string, blockedId: string): Promise<void>;
}
