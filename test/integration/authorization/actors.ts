import { COACH_SCOPES, type CoachScope } from '@ironweek/core/coach/links';
import { connectCoach, enterNewCode } from '../../server/coach';
import type { TestUser } from '../../server/test-user';

export const SCOPED_COACHES = COACH_SCOPES.map((scope) => `coach:${scope}` as const);

/** The callers of every route, named by their relationship to the owner of the data. */
export const ACTORS = [
  'anonymous',
  'owner',
  'stranger',
  'follower',
  'blocked',
  'pendingCoach',
  ...SCOPED_COACHES,
  'revokedCoach',
  'staff',
] as const;
export type Actor = (typeof ACTORS)[number];

export function getActorScope(actor: Actor): CoachScope | undefined {
  return COACH_SCOPES.find((scope) => actor === `coach:${scope}`);
}

export async function createRelationship(actor: Actor, caller: TestUser, owner: TestUser): Promise<void> {
  const scope = getActorScope(actor);
  if (scope) await connectCoach(owner, caller, [scope]);
  if (actor === 'pendingCoach') await enterNewCode(owner, caller);
  // The blocked user had the widest access before the block.
  if (actor === 'follower' || actor === 'blocked') await caller.put(`/follows/${owner.id}`);
  if (actor === 'revokedCoach' || actor === 'blocked') await connectCoach(owner, caller);
  if (actor === 'revokedCoach') await owner.delete('/coach/link');
  if (actor === 'blocked') await owner.put(`/blocks/${caller.id}`);
}
