import type { Actor } from './actors';
import type { MarkerGroup } from './markers';
import type { Scenario } from './scenario';

/** `anonymous` expects 401 unless it is listed. Every other unlisted actor expects `others`. */
export type ExpectedStatuses = Partial<Record<Actor, number>> & { others: number };

/** One request, sent as every actor. It names the owner's data wherever the route takes an id. */
export interface MatrixRow {
  /** As registered, such as `GET /posts/:id`. */
  route: `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${string}`;
  /** Distinguishes several rows of one route. */
  variant?: string;
  /** Returns the values of the route's parameters, in order. */
  getParams?(scenario: Scenario): string[];
  query?: string;
  getBody?(scenario: Scenario): unknown;
  statuses: ExpectedStatuses;
  /** The markers that the owner must receive, which proves that the search for them works. */
  revealsToOwner?: MarkerGroup[];
  /** The markers that the coach with their scope must receive. */
  revealsToCoach?: MarkerGroup[];
  /** The one actor besides the owner whose request changes the owner's data. */
  writer?: Actor;
  /** Converts a compressed response to the text that is searched for markers. */
  decodeBody?(body: Buffer): string | Promise<string>;
}

export function assignStatus(actors: readonly Actor[], status: number): Partial<Record<Actor, number>> {
  return Object.fromEntries(actors.map((actor) => [actor, status]));
}

export const getOwnerParams = ({ owner }: Scenario) => [owner.id];
