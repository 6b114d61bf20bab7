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

function groupBySessionId(records: readonly PersonalRecord[]): [string, PersonalRecord[]][] {
  return Object.entries(groupBy(records, (record) => record.sessionId));
}

/** Returns the history of the first `sessionCount` sessions. */
function truncateHistory(history: RecordHistory, sessionCount: number): RecordHistory {
  if (sessionCount === history.summaries.length) return history;
  const lastSummary = history.summaries[sessionCount - 1];
  if (!lastSummary) return EMPTY_RECORD_HISTORY;
  const records = history.records.filter((record) => compareRecordToSession(record, lastSummary) <= 0);
  return {
    summaries: history.summaries.slice(0, sessionCount),
    records,
    currentRecords: indexCurrentRecords(records),
    recordsBySessionId: new Map(groupBySessionId(records)),
  };
}

/** Replays `summaries`, which must be ordered oldest first, from the first one that differs from `history`. */
export function updateRecordHistory(history: RecordHistory, summaries: readonly SessionSummary[]): RecordHistory {
  if (summaries === history.summaries) return history;
  const changedIndex = summaries.findIndex((summary, index) => summary !== history.summaries[index]);
  const kept = truncateHistory(history, changedIndex < 0 ? summaries.length : changedIndex);
  const newRecords = derivePersonalRecords(summaries.slice(kept.summaries.length), kept.currentRecords);
  const records = kept.records.concat(newRecords);
  const recordsBySessionId = new Map(kept.recordsBySessionId);
  for (const [sessionId, sessionRecords] of groupBySessionId(newRecords))
    recordsBySessionId.set(sessionId, sessionRecords);
  return { summaries, records, currentRecords: indexCurrentRecords(records), recordsBySessionId };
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
