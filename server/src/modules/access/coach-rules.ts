import type { CoachScope } from '@ironweek/core/coach/links';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { coachLinks, isActiveLink } from '../coach/tables';
import { isUserVisible } from './visibility';

export const REQUIRED_SCOPES = {
  workouts: 'view_workouts',
  metrics: 'view_metrics',
  injuries: 'view_injuries',
  nutrition: 'view_nutrition',
  routine_assignment: 'assign_routines',
} as const satisfies Record<string, CoachScope>;

export type ScopedKind = keyof typeof REQUIRED_SCOPES;

/** Data that another user can reach only through a coach link. `client` is the link itself, and needs no scope. */
export interface CoachedResource {
  kind: ScopedKind | 'client';
  ownerId: string;
}

/** The coach rule of `canAccess`, as a condition on `coach_links`. The client list applies it to each of its rows. */
export function isGrantedToCoach(coachId: string, kind: CoachedResource['kind']): SQL<boolean> {
  return sql<boolean>`${and(
    eq(coachLinks.coachId, coachId),
    isActiveLink,
    isUserVisible(coachId, coachLinks.traineeId),
    kind === 'client' ? undefined : sql`${REQUIRED_SCOPES[kind]} = any(${coachLinks.scopes})`,
  )}`;
}

export async function canCoachAccess(executor: Executor, coachId: string, resource: CoachedResource): Promise<boolean> {
  const isGranted = and(eq(coachLinks.traineeId, resource.ownerId), isGrantedToCoach(coachId, resource.kind));
  return (await executor.$count(coachLinks, isGranted)) > 0;
}
