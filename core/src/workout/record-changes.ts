import type { CurrentRecords } from '../records/personal-records';
import type { RecordKind } from '../records/schemas';
import { MEASURED_KIND_ORDER } from './record-significance';

export interface RecordChange {
  exerciseId: string;
  kind: RecordKind;
  /** Null when the exercise no longer has a record of this `kind`. */
  value: number | null;
}

/** Lists one change for each exercise whose current records differ. A kind that still has a value is preferred. */
export function listRecordChanges(before: CurrentRecords, after: CurrentRecords): RecordChange[] {
  return [...new Set([...before.keys(), ...after.keys()])].flatMap((exerciseId) => {
    const changes = MEASURED_KIND_ORDER.map((kind) => ({
      exerciseId,
      kind,
      value: after.get(exerciseId)?.[kind]?.value ?? null,
    })).filter(({ kind, value }) => value !== (before.get(exerciseId)?.[kind]?.value ?? null));
    return changes.find(({ value }) => value !== null) ?? changes[0] ?? [];
  });
}
