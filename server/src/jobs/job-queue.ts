import PgBoss from 'pg-boss';
import type { Database } from '../database/database';
import type { ServerContext } from '../server-context';
import type { ServerModule } from '../server-module';

const QUEUE_OPTIONS = { retryLimit: 5, retryDelay: 10, retryBackoff: true };
const STOP_TIMEOUT_MS = 5_000;

/** Background work. `run` is retried after a failure or a crash, so it must be idempotent. */
export interface Job<Payload extends object = object> {
  name: string;
  /** A cron expression in UTC, for a recurring job. */
  schedule?: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

export interface JobQueue {
  /** `payload` is archived for a week, so it holds ids and no personal data. */
  enqueueJob<Payload extends object>(job: Job<Payload>, payload: Payload): Promise<void>;
  start(context: ServerContext): Promise<void>;
  stop(): Promise<void>;
}

function createBoss(database: Database, options: PgBoss.ConstructorOptions): PgBoss {
  return new PgBoss({ db: { executeSql: (text, values) => database.$client.query(text, values) }, ...options });
}

function listJobs(modules: ServerModule[]): Job[] {
  return modules.flatMap(({ jobs = [] }) => jobs);
}

/** Migrates pg-boss's schema, and creates the queue and schedule of every job. */
export async function installJobQueues(database: Database, modules: ServerModule[]): Promise<void> {
  const boss = await createBoss(database, { supervise: false, schedule: false }).start();
  try {
    for (const { name, schedule } of listJobs(modules)) {
      await boss.createQueue(name, { name, ...QUEUE_OPTIONS });
      if (schedule) await boss.schedule(name, schedule, {});
    }
  } finally {
    await boss.stop({ graceful: false });
  }
}

/** Every process can enqueue jobs; only one created with `isWorker` runs them. */
export function createJobQueue(database: Database, isWorker: boolean): JobQueue {
  const boss = createBoss(database, { migrate: false, supervise: isWorker, schedule: isWorker });
  const workerIdsByJobName = new Map<string, string>();
  return {
    async enqueueJob(job, payload) {
      await boss.send(job.name, payload);
      const workerId = workerIdsByJobName.get(job.name);
      if (workerId) boss.notifyWorker(workerId);
    },
    async start(context) {
      boss.on('error', (error) => context.logger.warn({ err: error }, 'job queue failed'));
      await boss.start();
      if (!isWorker) return;
      for (const job of listJobs(context.modules)) {
        const workerId = await boss.work<object>(job.name, async (entries) => {
          // Skips the polling interval after this batch, so that a backlog drains without pauses.
          boss.notifyWorker(workerId);
          try {
            for (const entry of entries) await job.run(context, entry.data);
          } catch (error) {
            context.logger.error({ err: error, job: job.name }, 'job failed');
            // pg-boss stores the thrown error, and the original can quote SQL parameters.
            throw new Error(`job ${job.name} failed`);
          }
        });
        workerIdsByJobName.set(job.name, workerId);
      }
    },
    stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
