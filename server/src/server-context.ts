import type { FastifyBaseLogger } from 'fastify';
import type { Config } from './config/config';
import type { Database } from './database/database';
import type { JobQueue } from './jobs/job-queue';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './modules/notifications/push-sender';
import type { ReceiptVerifiers } from './modules/premium/receipt-verifier';
import type { PlateEstimator } from './modules/scans/plate-estimator';
import type { ServerModule } from './server-module';

/** External systems, handed in by the entry point. A feature whose adapter is absent reports that it is unavailable. */
export interface ServerAdapters {
  mailer?: Mailer;
  pushSender?: PushSender;
  plateEstimator?: PlateEstimator;
  receiptVerifiers?: ReceiptVerifiers;
}

/** The dependencies of routes, services and jobs. */
export interface ServerContext {
  config: Config;
  adapters: ServerAdapters;
  database: Database;
  jobQueue: JobQueue;
  logger: FastifyBaseLogger;
  modules: ServerModule[];
}
