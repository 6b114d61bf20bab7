import { orderBy } from 'es-toolkit/array';
import { injuryStatusSchema, type Injury } from './schemas';

/** Orders active injuries first and resolved ones last, the newest first within a status. */
export function sortInjuries(injuries: readonly Injury[]): Injury[] {
  return orderBy(injuries, [({ status }) => injuryStatusSchema.options.indexOf(status), 'startDate'], ['asc', 'desc']);
}
