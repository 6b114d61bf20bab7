import { ApiError } from '../../common/api-error';
import type { Executor } from '../../database/database';
import type { AuthenticatedUser } from '../accounts/authenticate-request';
import { findUser } from '../accounts/users';

export type Viewer = Pick<AuthenticatedUser, 'id' | 'role'>;

/** A part of one user's data. */
export type ProtectedResource =
  | { kind: 'profile' | 'workouts' | 'metrics' | 'injuries' | 'nutrition' | 'unattached_media'; ownerId: string }
  | { kind: 'post'; ownerId: string; postId: string };

/** Decides every read of another user's data. Whatever no case below allows is denied. */
export async function canAccess(executor: Executor, viewer: Viewer, resource: ProtectedResource): Promise<boolean> {
  if (resource.ownerId === viewer.id) return true;
  if (!(await findUser(executor, resource.ownerId))) return false;
  switch (resource.kind) {
    case 'profile':
      return true;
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
  throw new ApiError(denialCode, `the requested ${resource.kind} is not available to the caller`);
}
