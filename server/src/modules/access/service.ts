import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import type { Executor } from '../../database/database';
import type { AuthenticatedUser } from '../accounts/authenticate-request';
import { users } from '../accounts/tables';
import { posts } from '../community/tables';
import { isOpenReport, reports } from '../moderation/tables';
import { canCoachAccess, type CoachedResource } from './coach-rules';
import { isPostVisible, isUserVisible } from './visibility';

export type Viewer = Pick<AuthenticatedUser, 'id' | 'role'>;

/** A part of one user's data. */
export type ProtectedResource =
  | CoachedResource
  | { kind: 'profile' | 'avatar' | 'unattached_media'; ownerId: string }
  | { kind: 'post' | 'post_photo'; ownerId: string; postId: string };

async function canSeeUser(executor: Executor, viewer: Viewer, userId: string): Promise<boolean> {
  return (await executor.$count(users, and(eq(users.id, userId), isUserVisible(viewer.id, users.id)))) > 0;
}

async function canSeePost(executor: Executor, viewer: Viewer, ownerId: string, postId: string): Promise<boolean> {
  const isOwnersPost = and(eq(posts.id, postId), eq(posts.authorId, ownerId));
  return (await executor.$count(posts, and(isOwnersPost, isPostVisible(viewer.id)))) > 0;
}

/** Staff see the photo of a reported post or user, although it is hidden or its owner has blocked them. */
async function canReviewPhoto(executor: Executor, viewer: Viewer, ownerId: string, targetId: string): Promise<boolean> {
  const isReported = and(isOpenReport, eq(reports.targetId, targetId), eq(reports.targetUserId, ownerId));
  return viewer.role === 'staff' && (await executor.$count(reports, isReported)) > 0;
}

/** Decides every read of another user's data. Whatever no case below allows is denied. */
export async function canAccess(executor: Executor, viewer: Viewer, resource: ProtectedResource): Promise<boolean> {
  const { ownerId } = resource;
  if (ownerId === viewer.id) return true;
  switch (resource.kind) {
    case 'profile':
      return canSeeUser(executor, viewer, ownerId);
    case 'avatar':
      return (await canSeeUser(executor, viewer, ownerId)) || canReviewPhoto(executor, viewer, ownerId, ownerId);
    case 'post':
      return canSeePost(executor, viewer, ownerId, resource.postId);
    case 'post_photo':
      return (
        (await canSeePost(executor, viewer, ownerId, resource.postId)) ||
        canReviewPhoto(executor, viewer, ownerId, resource.postId)
      );
    case 'client':
    case 'workouts':
    case 'metrics':
    case 'injuries':
    case 'nutrition':
    case 'routine_assignment':
      return canCoachAccess(executor, viewer.id, resource);
    default:
      return false;
  }
}

/** Throws `denialCode` unless `canAccess` allows the read. `not_found` also conceals that the resource exists. */
export async function requireAccess(
  executor: Executor,
  viewer: Viewer,
  resource: ProtectedResource,
  denialCode: 'forbidden' | 'not_found' = 'forbidden',
): Promise<void> {
  if (await canAccess(executor, viewer, resource)) return;
  throw createDenial(resource.kind, denialCode);
}

/** Also the answer for a resource that does not exist, so that the two cannot be told apart. */
export function createDenial(resourceName: string, code: 'forbidden' | 'not_found' = 'not_found'): ApiError {
  return new ApiError(code, `the requested ${resourceName} is not available to the caller`);
}
