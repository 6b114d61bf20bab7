import { randomUUID } from 'node:crypto';
import { uuidSchema } from '@ironweek/core/common/field-schemas';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import type { Executor } from '../../database/database';
import type { ServerContext } from '../../server-context';
import { canAccess, type ProtectedResource, type Viewer } from '../access/service';
import { deleteMediaFile, readMediaFile, writeMediaFile } from './media-files';
import { media, type MediaRow } from './tables';

const URL_PREFIX = '/media/';
const isExpired = sql`${media.unattachedSince} < now() - interval '24 hours'`;

/** What a photo belongs to. Several meal entries can share one plate photo. */
export type MediaTarget = { purpose: 'avatar' | 'plate' } | { purpose: 'post'; postId: string };

function matchOwnUrl(ownerId: string, url: string): SQL | undefined {
  const id = uuidSchema.safeParse(url.slice(URL_PREFIX.length)).data;
  return id && url === URL_PREFIX + id ? and(eq(media.id, id), eq(media.ownerId, ownerId)) : sql`false`;
}

/** Stores the output of `normalizeImage` as an unattached photo, optionally reserved for `purpose`. Returns its URL. */
export async function storeMedia(
  { config, database }: ServerContext,
  ownerId: string,
  image: Buffer,
  purpose?: MediaTarget['purpose'],
): Promise<string> {
  const key = { id: randomUUID(), ownerId };
  // The insert locks the owner's row, so a concurrent purge waits for the file and then removes it.
  await database.transaction(async (transaction) => {
    await transaction.insert(media).values({ ...key, purpose });
    await writeMediaFile(config, key, image);
  });
  return URL_PREFIX + key.id;
}

/** Returns false when `url` is not a photo of `ownerId`, or belongs to another target. Repeating a call succeeds. */
export async function tryAttachMedia(
  executor: Executor,
  ownerId: string,
  url: string,
  target: MediaTarget,
): Promise<boolean> {
  const hasSamePost = target.purpose === 'post' ? eq(media.postId, target.postId) : undefined;
  const { rowCount } = await executor
    .update(media)
    .set({ ...target, unattachedSince: null })
    .where(
      and(matchOwnUrl(ownerId, url), or(isNull(media.purpose), and(eq(media.purpose, target.purpose), hasSamePost))),
    );
  return rowCount === 1;
}

/** Like `tryAttachMedia`, but throws `invalid_media_url`. */
export async function attachMedia(
  executor: Executor,
  ownerId: string,
  url: string,
  target: MediaTarget,
): Promise<void> {
  if (await tryAttachMedia(executor, ownerId, url, target)) return;
  throw new ApiError('invalid_media_url', `the ${target.purpose} photo must be an unused upload of the caller`);
}

/** Hides a photo from other users at once. It is deleted after 24 hours, unless it is attached again. */
export async function detachMedia(executor: Executor, ownerId: string, url: string): Promise<void> {
  await executor
    .update(media)
    .set({ unattachedSince: sql`now()` })
    .where(matchOwnUrl(ownerId, url));
}

function getProtectedResource({ ownerId, purpose, postId, unattachedSince }: MediaRow): ProtectedResource {
  if (unattachedSince) return { kind: 'unattached_media', ownerId };
  if (postId) return { kind: 'post_photo', ownerId, postId };
  return { kind: purpose === 'avatar' ? 'avatar' : 'nutrition', ownerId };
}

/** Answers a photo that `viewer` may not see exactly as one that does not exist. */
export async function readMedia({ config, database }: ServerContext, viewer: Viewer, id: string) {
  const [row] = await database.select().from(media).where(eq(media.id, id));
  if (row && (await canAccess(database, viewer, getProtectedResource(row)))) {
    const content = await readMediaFile(config, row);
    if (content) return { content, isCacheable: row.purpose === 'avatar' || row.purpose === 'post' };
  }
  throw new ApiError('not_found', `media ${id} does not exist`);
}

export async function deleteUnattachedMedia({ config, database }: ServerContext): Promise<void> {
  for (const { id } of await database.select({ id: media.id }).from(media).where(isExpired)) {
    // The deletion commits after the file is gone, so a crash leaves the row for the next run.
    await database.transaction(async (transaction) => {
      const [row] = await transaction
        .delete(media)
        .where(and(eq(media.id, id), isExpired))
        .returning();
      if (row) await deleteMediaFile(config, row);
    });
  }
}
