import { groupBy } from 'es-toolkit/array';
import { compareSessions, type SessionOrderKey, type SessionSummary } from '../sessions/session-summary';
import { derivePersonalRecords, indexCurrentRecords, type CurrentRecords } from './personal-records';
import type { PersonalRecord } from './schemas';

export interface RecordHistory {
  /** The sessions that the records were derived from, oldest first. */
  summaries: readonly SessionSummary[];
  /** Every record set, oldest first. */
  records: readonly PersonalRecord[];
  currentRecords: CurrentRecords;
  recordsBySessionId: ReadonlyMap<string, readonly PersonalRecord[]>;
}

export const EMPTY_RECORD_HISTORY: RecordHistory = {
  summaries: [],
  records: [],
  currentRecords: new Map(),
  recordsBySessionId: new Map(),
};

function compareRecordToSession(record: PersonalRecord, session: SessionOrderKey): number {
  return compareSessions({ id: record.sessionId, startedAt: record.achievedAt }, session);
}

/** Replays `summaries`, which must be ordered oldest first, from the first one that differs from `history`. */
export function updateRecordHistory(history: RecordHistory, summaries: readonly SessionSummary[]): RecordHistory {
  if (summaries === history.summaries) return history;
  const changedIndex = summaries.findIndex((summary, index) => summary !== history.summaries[index]);
  const unchangedCount = changedIndex < 0 ? summaries.length : changedIndex;
  const lastUnchanged = summaries[unchangedCount - 1];
  const keptRecords = lastUnchanged
    ? history.records.filter((record) => compareRecordToSession(record, lastUnchanged) <= 0)
    : [];
  const records = keptRecords.concat(
    derivePersonalRecords(summaries.slice(unchangedCount), indexCurrentRecords(keptRecords)),
  );
  return {
    summaries,
    records,
    currentRecords: indexCurrentRecords(records),
    recordsBySessionId: new Map(Object.entries(groupBy(records, (record) => record.sessionId))),
  };
}

/** Returns the records that were current when `session` started. */
export function getRecordsBefore(
  { records, currentRecords, recordsBySessionId }: RecordHistory,
  session: SessionOrderKey,
): CurrentRecords {
  const isEarlier = (record: PersonalRecord) =>
    record.sessionId !== session.id && compareRecordToSession(record, session) < 0;
  const lastRecord = records[records.length - 1];
  const hasOwnRecords = recordsBySessionId.has(session.id);
  return lastRecord && isEarlier(lastRecord) && !hasOwnRecords
    ? currentRecords
    : indexCurrentRecords(records.filter(isEarlier));
}
