import { MARKERS } from '../markers';
import type { MatrixRow } from '../matrix-row';
import type { Scenario } from '../scenario';

/** The exercise routes serve the catalog only, so a custom exercise is unknown to every actor. */
const getExerciseParams = ({ entities }: Scenario) => [entities.customExercise.id];

export const catalogRows: MatrixRow[] = [
  { route: 'GET /exercises', query: 'query=landmine', statuses: { others: 200 } },
  { route: 'GET /exercises/:exerciseId', getParams: getExerciseParams, statuses: { others: 404 } },
  {
    route: 'GET /exercises/:exerciseId/animation.json',
    getParams: getExerciseParams,
    statuses: { anonymous: 404, others: 404 },
  },
  {
    route: 'GET /foods',
    query: `query=${MARKERS.ownerOnly.foodName}`,
    statuses: { others: 200 },
    revealsToOwner: ['ownerOnly'],
  },
  {
    route: 'GET /foods/:id',
    getParams: ({ entities }) => [entities.customFood.id],
    statuses: { owner: 200, others: 404 },
  },
];
