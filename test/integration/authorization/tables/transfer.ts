import { buildFileForm } from '@ironweek/dev/server/api-client';
import { STRONG_EXPORT } from '../../../fixtures/workout-exports';
import type { MatrixRow } from '../matrix-row';

export const transferRows: MatrixRow[] = [
  {
    route: 'POST /imports',
    query: 'weightUnit=kg',
    getBody: () => buildFileForm(STRONG_EXPORT),
    statuses: { others: 200 },
  },
  { route: 'GET /imports', statuses: { others: 200 } },
  { route: 'DELETE /imports/:id', getParams: ({ importId }) => [importId], statuses: { owner: 204, others: 404 } },
  { route: 'GET /exports/workouts.csv', statuses: { others: 200 }, revealsToOwner: ['workoutSummary', 'workoutNotes'] },
  {
    route: 'GET /exports/account.json',
    statuses: { others: 200 },
    revealsToOwner: ['workoutSummary', 'workoutNotes', 'metrics', 'injuries', 'meals', 'water', 'ownerOnly'],
  },
];
