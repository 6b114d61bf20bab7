import { maxBy } from 'es-toolkit/array';
import type { CurrentRecords } from '../records/personal-records';
import type { PersonalRecord } from '../records/schemas';
import { IMPROVED_KIND_ORDER } from '../workout/record-significance';

/** Lists the latest record of every exercise, latest first. Of one session's records, the top-ranked kind is kept. */
export function listRecentRecords(currentRecords: CurrentRecords): PersonalRecord[] {
  return [...currentRecords.values()]
    .flatMap((exerciseRecords) => {
      const records = IMPROVED_KIND_ORDER.flatMap((kind) => exerciseRecords[kind] ?? []);
      return maxBy(records, ({ achievedAt }) => Date.parse(achievedAt)) ?? [];
    })
    .sort((first, second) => Date.parse(second.achievedAt) - Date.parse(first.achievedAt));
}
