import type { ViewScope } from '@ironweek/core/coach/links';
import { SCOPED_COACHES } from '../actors';
import type { MarkerGroup } from '../markers';
import { assignStatus, getOwnerParams, type MatrixRow } from '../matrix-row';

const NOT_ENROLLED = { stranger: 403, follower: 403 };

function defineClientRead(segment: string, scope: ViewScope, reveals: MarkerGroup[]): MatrixRow {
  return {
    route: `GET /coach/clients/:id/${segment}`,
    getParams: ({ owner, entities }) => [owner.id, entities.session.id],
    statuses: { [`coach:${scope}`]: 200, others: 403 },
    revealsToCoach: reveals,
  };
}

export const coachRows: MatrixRow[] = [
  { route: 'POST /coach/enrollment', getBody: () => ({}), statuses: { others: 200 } },
  { route: 'POST /coach/invite-codes', getBody: () => ({}), statuses: { ...NOT_ENROLLED, others: 200 } },
  { route: 'GET /coach/invite-codes', statuses: { ...NOT_ENROLLED, others: 200 } },
  {
    route: 'DELETE /coach/invite-codes/:code',
    getParams: ({ inviteCode }) => [inviteCode],
    statuses: { ...NOT_ENROLLED, owner: 204, others: 404 },
  },
  {
    route: 'POST /coach/link',
    getBody: ({ inviteCode }) => ({ code: inviteCode }),
    statuses: { owner: 400, blocked: 400, others: 200 },
  },
  { route: 'GET /coach/link', statuses: { owner: 200, others: 404 } },
  { route: 'DELETE /coach/link', statuses: { others: 204 } },
  {
    route: 'PUT /coach/link/scopes',
    getBody: ({ owner, coachId }) => ({ traineeId: owner.id, coachId, scopes: ['view_injuries'] }),
    statuses: { owner: 200, others: 404 },
  },
  { route: 'GET /coach/clients', statuses: { ...NOT_ENROLLED, others: 200 }, revealsToCoach: ['workoutSummary'] },
  {
    route: 'GET /coach/clients/:id',
    getParams: getOwnerParams,
    statuses: { ...assignStatus(SCOPED_COACHES, 200), others: 403 },
  },
  {
    route: 'DELETE /coach/clients/:id',
    getParams: getOwnerParams,
    statuses: { ...assignStatus(SCOPED_COACHES, 204), others: 403 },
  },
  defineClientRead('sessions', 'view_workouts', ['workoutSummary', 'workoutNotes']),
  defineClientRead('sessions/:sessionId', 'view_workouts', ['workoutSummary', 'workoutNotes']),
  defineClientRead('summaries', 'view_workouts', ['workoutSummary']),
  defineClientRead('session-summaries', 'view_workouts', ['workoutSummary']),
  defineClientRead('training', 'view_workouts', []),
  defineClientRead('metrics', 'view_metrics', ['metrics']),
  defineClientRead('injuries', 'view_injuries', ['injuries']),
  defineClientRead('nutrition', 'view_nutrition', ['meals']),
  defineClientRead('water', 'view_nutrition', ['water']),
  {
    route: 'GET /coach/clients/:id/routines',
    getParams: getOwnerParams,
    statuses: { 'coach:assign_routines': 200, others: 403 },
  },
  {
    route: 'POST /coach/clients/:id/routines',
    getParams: getOwnerParams,
    getBody: ({ callerRoutineId }) => ({ routineId: callerRoutineId }),
    statuses: { 'coach:assign_routines': 200, others: 403 },
    writer: 'coach:assign_routines',
  },
  {
    route: 'POST /coach/clients/:id/routines',
    variant: "with the owner's routine",
    getParams: getOwnerParams,
    getBody: ({ entities }) => ({ routineId: entities.routine.id }),
    statuses: { 'coach:assign_routines': 404, others: 403 },
  },
];
