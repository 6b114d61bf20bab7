import { eq } from 'drizzle-orm';
import type { Job } from '../../jobs/job-queue';
import type { ServerContext } from '../../server-context';
import { deleteUserContent } from '../community/post-locks';
import { deleteOwnerMediaFiles } from '../media/media-files';
import { users } from './tables';
import { updateUser } from './users';

/** Foreign keys cascade to the user's rows. The commit comes last, so a crash leaves the account for the next run. */
async function purgeAccount({ config, database }: ServerContext, userId: string): Promise<void> {
  // A separate transaction, because it locks other users' posts.
  await database.transaction((transaction) => deleteUserContent(transaction, userId));
  await database.transaction(async (transaction) => {
    await transaction.delete(users).where(eq(users.id, userId));
    await deleteOwnerMediaFiles(config, userId);
  });
}

/** One account's failure does not delay the others. */
export async function purgeDeletedAccounts(context: ServerContext): Promise<void> {
  const accounts = await context.database.select({ id: users.id }).from(users).where(eq(users.status, 'deleting'));
  const errors: unknown[] = [];
  for (const { id } of accounts) await purgeAccount(context, id).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw new Error(`the purge of ${errors.length} accounts failed`, { cause: errors[0] });
}

export const purgeJob: Job = { name: 'purge-deleted-accounts', schedule: '0 * * * *', run: purgeDeletedAccounts };

/** Ends every login and hides the account at once. The purge follows in the background. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await updateUser(transaction, userId, { status: 'deleting' });
    for (const serverModule of context.modules) await serverModule.handleAccountDeletion?.(transaction, userId);
  });
  await context.jobQueue.enqueueJob(purgeJob, {}).catch((error: unknown) => {
    context.logger.warn({ err: error }, 'purge deferred to its next scheduled run');
  });
}
