import { BENCH_PRESS_ID } from '../../../fixtures/training-history';
import type { MatrixRow } from '../matrix-row';

export const trainingRows: MatrixRow[] = [
  { route: 'GET /personal-records', statuses: { others: 200 }, revealsToOwner: ['workoutSummary'] },
  {
    route: 'GET /progress/exercises/:exerciseId',
    getParams: () => [BENCH_PRESS_ID],
    statuses: { others: 200 },
    revealsToOwner: ['workoutSummary'],
  },
  { route: 'GET /streak', statuses: { others: 200 } },
  { route: 'POST /routines/suggestions', getBody: () => ({}), statuses: { others: 200 } },
];
