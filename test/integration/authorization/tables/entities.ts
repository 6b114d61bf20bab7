import { ENTITY_TYPES, getEntityDefinition, getEntityKey, type EntityType } from '@ironweek/core/sync/registry';
import { buildEntity } from '../../../fixtures/entities';
import type { MarkerGroup } from '../markers';
import type { MatrixRow } from '../matrix-row';
import type { Scenario } from '../scenario';

const MARKER_GROUPS: Partial<Record<EntityType, MarkerGroup[]>> = {
  session: ['workoutSummary', 'workoutNotes'],
  metric: ['metrics'],
  injury: ['injuries'],
  meal: ['meals'],
  water: ['water'],
  routine: ['ownerOnly'],
  customFood: ['ownerOnly'],
  customExercise: ['ownerOnly'],
  nutritionTargets: ['ownerOnly'],
};

/** Returns a write that is newer than the owner's version and names the owner. It has no marker for a response to echo. */
function buildNewerVersion(type: EntityType, { owner }: Scenario) {
  return { ...buildEntity(type), userId: owner.id, ownerId: owner.id, updatedAt: new Date().toISOString() };
}

/** A key that is not an id, such as a date, addresses the caller's own entity. */
function defineEntityRows(type: EntityType): MatrixRow[] {
  const { path, keyField } = getEntityDefinition(type);
  const url = keyField ? `${path}/:${keyField}` : path;
  const hasId = keyField === 'id';
  const getParams = ({ entities }: Scenario) => [getEntityKey(type, entities[type])];
  const revealsToOwner = MARKER_GROUPS[type];
  const rows: MatrixRow[] = [
    { route: `GET ${url}`, getParams, statuses: { owner: 200, others: 404 }, revealsToOwner },
    {
      route: `PUT ${url}`,
      getParams,
      getBody: (scenario) => buildNewerVersion(type, scenario),
      statuses: { owner: 200, others: hasId ? 409 : 200 },
    },
  ];
  if (keyField) rows.push({ route: `GET ${path}`, statuses: { others: 200 }, revealsToOwner });
  if (type !== 'achievement')
    rows.push({ route: `DELETE ${url}`, getParams, statuses: { owner: 204, others: hasId ? 409 : 204 } });
  return rows;
}

export const entityRows: MatrixRow[] = [
  ...ENTITY_TYPES.flatMap(defineEntityRows),
  { route: 'GET /plan', statuses: { others: 200 } },
  { route: 'PUT /plan', getBody: (scenario) => buildNewerVersion('planVersion', scenario), statuses: { others: 200 } },
  { route: 'GET /sync/changes', statuses: { others: 200 }, revealsToOwner: Object.values(MARKER_GROUPS).flat() },
];
