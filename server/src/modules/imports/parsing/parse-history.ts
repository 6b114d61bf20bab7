import { MAX_DURATION_SEC, MAX_EXERCISES_PER_SESSION, MAX_SETS_PER_SESSION } from '@ironweek/core/sessions/schemas';
import { timestampSchema } from '@ironweek/core/common/field-schemas';
import type { ImportOptions, SkippedRow } from '@ironweek/core/transfer/schemas';
import { sortBy } from 'es-toolkit/array';
import { iterateCooperatively } from '../../../common/iterate-cooperatively';
import { foldLabel } from './columns';
import { openCsvTable } from './csv-table';
import { type DateParts, determineDateOrder, parseDateParts, type ResolvedTime, resolveTime } from './dates';
import { createFileReport, reportAdjustedRow, reportSkippedRow } from './file-report';
import { parseDurationSec } from './numbers';
import { RowReader } from './row-reader';
import { checkLimit, type CollectedSession, SessionCollector } from './session-collector';
import { countSets, type FileReport, type SourceSession } from './source-history';

const MAX_ROWS = 600_000;

type TimeResolver = (parts: DateParts | undefined) => ResolvedTime | undefined;

function skipSession({ blocks, dateParts }: CollectedSession, reason: SkippedRow['reason'], report: FileReport): void {
  const lines = blocks.flatMap(({ firstLine, sets }) => sets.map(({ lineOffset }) => firstLine + lineOffset));
  for (const line of lines) reportSkippedRow(report, { line, reason, value: dateParts.text });
}

/** A duration above a day comes from a workout that was left running in the other app, and is omitted. */
function resolveEnd(
  session: CollectedSession,
  startedAt: string,
  resolve: TimeResolver,
  report: FileReport,
): string | null {
  const { line, endedAtText, durationText } = session;
  if (!endedAtText && !durationText) return null;
  const statedEnd = endedAtText ? resolve(parseDateParts(endedAtText))?.instant : undefined;
  if (statedEnd && report.format === 'ironweek') return statedEnd;
  const startMs = Date.parse(startedAt);
  const durationMs = endedAtText
    ? Date.parse(statedEnd ?? '') - startMs
    : (parseDurationSec(durationText) ?? NaN) * 1000;
  const isPlausible = durationMs >= 0 && durationMs <= MAX_DURATION_SEC * 1000;
  const endedAt = isPlausible
    ? timestampSchema.safeParse(new Date(startMs + durationMs).toISOString()).data
    : undefined;
  if (!endedAt) reportAdjustedRow(report, { line, reason: 'invalid_duration', value: endedAtText || durationText });
  return endedAt ?? null;
}

async function resolveSessions(collectedSessions: CollectedSession[], resolve: TimeResolver, report: FileReport) {
  const sessionsByKey = new Map<string, SourceSession>();
  await iterateCooperatively(collectedSessions, (session) => {
    const { id, routineId, name, notes, blocks, dateParts, startedAtText } = session;
    if (!id && countSets([session]) === 0) return;
    const time = resolve(dateParts);
    const startedAt = (startedAtText ? resolve(parseDateParts(startedAtText)) : time)?.instant;
    if (!time || !startedAt) return skipSession(session, 'invalid_date', report);

    // Merges rows that write one start time in two formats.
    const key = id ?? [time.date, startedAtText || dateParts.secondOfDay, foldLabel(name)].join('\n');
    const knownSession = sessionsByKey.get(key);
    if (!knownSession) {
      const endedAt = resolveEnd(session, startedAt, resolve, report);
      sessionsByKey.set(key, { key, id, routineId, date: time.date, startedAt, endedAt, name, notes, blocks });
    } else if (
      countSets([knownSession, session]) > MAX_SETS_PER_SESSION ||
      knownSession.blocks.length + blocks.length > MAX_EXERCISES_PER_SESSION
    ) {
      skipSession(session, 'session_too_large', report);
    } else {
      knownSession.blocks.push(...blocks);
      knownSession.notes ||= notes;
    }
  });
  return sortBy([...sessionsByKey.values()], ['startedAt']);
}

/** Parses an export of any supported app into sessions, oldest first. Times without an offset are in `timeZone`. */
export async function parseHistory(
  content: Buffer,
  options: ImportOptions,
  timeZone: string,
): Promise<{ sessions: SourceSession[]; report: FileReport }> {
  const table = openCsvTable(content);
  const report = createFileReport(table.layout.format);
  const collector = new SessionCollector(options);
  let rowCount = 0;
  await table.readRows((row) => {
    checkLimit('rows', ++rowCount, MAX_ROWS);
    if (row.cells.some((cell) => cell !== '')) collector.addRow(new RowReader(row, table.layout, report));
  });

  const collectedSessions = collector.listSessions();
  const dateOrder = determineDateOrder(
    collectedSessions.map(({ dateParts }) => dateParts),
    options.dateOrder,
  );
  const sessions = await resolveSessions(
    collectedSessions,
    (parts) => parts && resolveTime(parts, dateOrder, timeZone),
    report,
  );
  const { skippedRows, adjustedRows } = report;
  return {
    sessions,
    report: { ...report, skippedRows: sortBy(skippedRows, ['line']), adjustedRows: sortBy(adjustedRows, ['line']) },
  };
}
