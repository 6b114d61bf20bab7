import type { Executor } from '../../database/database';

/** Data that another user can read only through a coach link. */
export interface CoachedResource {
  kind: 'workouts' | 'metrics' | 'injuries' | 'nutrition';
  ownerId: string;
}

type CoachRule = (executor: Executor, coachId: string, resource: CoachedResource) => Promise<boolean>;

/** Called by `canAccess` for an owner who exists and shares no block with the coach. */
export const canCoachAccess: CoachRule = async () => false;
