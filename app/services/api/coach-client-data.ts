import type { AssignedRoutine, Client, ClientNutrition, ClientTraining } from '@ironweek/core/coach/clients';
import type { CoachScope } from '@ironweek/core/coach/links';
import { MAX_PAGE_SIZE, type Page } from '@ironweek/core/common/pagination';
import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { WaterLog } from '@ironweek/core/hydration/schemas';
import type { Injury } from '@ironweek/core/injuries/schemas';
import type { DailyMetric } from '@ironweek/core/metrics/schemas';
import type { Routine } from '@ironweek/core/routines/schemas';
import type { Session } from '@ironweek/core/sessions/schemas';
import { compareSessions, type SessionSummary } from '@ironweek/core/sessions/session-summary';
import { useQuery } from '@tanstack/react-query';
import { getQueueEntries, syncNow } from '../../store/sync-status';
import { ApiError } from './api-error';
import { getScopeKey, requestClientApi } from './coach-clients';
import { queryClient } from './query-client';

type DateFilter = { from?: LocalDate; to?: LocalDate };

/** Follows `nextCursor` to the end, and returns the first page with the items of all pages. */
async function fetchAllPages<Body extends Page<unknown>>(
  clientId: string,
  url: string,
  signal: AbortSignal,
  filter?: DateFilter,
): Promise<Body> {
  const fetchPage = (cursor?: string) =>
    requestClientApi<Body>(clientId, { url, params: { ...filter, cursor, limit: MAX_PAGE_SIZE }, signal });
  const body = await fetchPage();
  while (body.nextCursor) {
    const { items, nextCursor } = await fetchPage(body.nextCursor);
    body.items.push(...items);
    body.nextCursor = nextCursor;
  }
  return body;
}

export function useClientTrainingQuery(clientId: string) {
  return useQuery({
    queryKey: [...getScopeKey(clientId, 'view_workouts'), 'training'],
    async queryFn({ signal }) {
      const [training, summaries] = await Promise.all([
        requestClientApi<ClientTraining>(clientId, { url: '/training', signal }),
        fetchAllPages<Page<SessionSummary>>(clientId, '/summaries', signal),
      ]);
      return { ...training, summaries: summaries.items.sort(compareSessions) };
    },
  });
}

export function useClientSessionQuery(clientId: string, sessionId: string) {
  return useQuery({
    queryKey: [...getScopeKey(clientId, 'view_workouts'), sessionId],
    queryFn: ({ signal }) => requestClientApi<Session>(clientId, { url: `/sessions/${sessionId}`, signal }),
  });
}

export function useClientMetricsQuery(clientId: string, from: LocalDate) {
  return useQuery({
    queryKey: [...getScopeKey(clientId, 'view_metrics'), from],
    queryFn: async ({ signal }) =>
      (await fetchAllPages<Page<DailyMetric>>(clientId, '/metrics', signal, { from })).items.reverse(),
  });
}

/** Sends no request without `view_injuries`. */
export function useClientInjuriesQuery({ id, scopes }: Client) {
  return useQuery({
    queryKey: getScopeKey(id, 'view_injuries'),
    queryFn: async ({ signal }) => (await fetchAllPages<Page<Injury>>(id, '/injuries', signal)).items,
    enabled: scopes.includes('view_injuries'),
  });
}

export function useClientNutritionQuery(clientId: string, filter: DateFilter) {
  return useQuery({
    queryKey: [...getScopeKey(clientId, 'view_nutrition'), filter],
    async queryFn({ signal }) {
      const [{ items, targets, waterTargetMl }, water] = await Promise.all([
        fetchAllPages<ClientNutrition>(clientId, '/nutrition', signal, filter),
        fetchAllPages<Page<WaterLog>>(clientId, '/water', signal, filter),
      ]);
      return { mealEntries: items, waterLogs: water.items, targets, waterTargetMl };
    },
  });
}

export function useAssignedRoutinesQuery(clientId: string) {
  return useQuery({
    queryKey: getScopeKey(clientId, 'assign_routines'),
    queryFn: async ({ signal }) => (await fetchAllPages<Page<AssignedRoutine>>(clientId, '/routines', signal)).items,
  });
}

export function reloadClientData(clientId: string, scope: CoachScope): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getScopeKey(clientId, scope) });
}

function hasQueuedChanges({ id, items }: Routine): boolean {
  return getQueueEntries().some(({ mutation: { type, key } }) =>
    type === 'customExercise' ? items.some((item) => item.exerciseId === key) : key === id,
  );
}

/** The server copies its own version of `routine`, so the queued edits are sent first. */
export async function assignRoutine(clientId: string, routine: Routine): Promise<void> {
  if (hasQueuedChanges(routine)) await syncNow();
  if (hasQueuedChanges(routine))
    throw new ApiError('routine_not_synced', null, `routine ${routine.id} has queued writes`);
  await requestClientApi(clientId, { method: 'POST', url: '/routines', data: { routineId: routine.id } });
  await reloadClientData(clientId, 'assign_routines');
}
