import type { ImportChoices, ImportOptions, ImportReport } from '@ironweek/core/transfer/schemas';
import { ApiError } from '../../common/api-error';
import type { Database } from '../../database/database';
import { listEntities } from '../sync/queries';
import type { EntityOwner } from '../sync/write-context';
import { excludeDuplicates } from './duplicates';
import { flagImplausibleValues } from './flag-values';
import { matchExercises } from './match-exercises';
import { parseHistory } from './parsing/parse-history';
import { countSets, type FileReport, type SourceSession } from './parsing/source-history';
import { saveImport, splitIntoBatches } from './save-import';

interface ImportRequest extends ImportOptions {
  content: Buffer;
  choices: ImportChoices;
  dryRun: boolean;
}

function createEmptyFileError({ skippedRows: [row], skippedRowCount }: FileReport): ApiError {
  const detail = row
    ? `; ${skippedRowCount} rows are invalid, first on line ${row.line}: ${row.reason} "${row.value}"`
    : '';
  return new ApiError('import_empty', `file has no sets${detail}`);
}

/** Imports the sessions of a file that `user` lacks. A dry run returns the same report and saves nothing. */
export async function importHistory(
  database: Database,
  user: EntityOwner,
  { content, choices, dryRun, ...options }: ImportRequest,
): Promise<ImportReport> {
  const { sessions: fileSessions, report } = await parseHistory(content, options, user.timeZone);
  if (fileSessions.length === 0 && (!dryRun || report.skippedRowCount === 0)) throw createEmptyFileError(report);
  const isUnitMissing = report.needsWeightUnit && !options.weightUnit;
  if (isUnitMissing && !dryRun) {
    throw new ApiError('weight_unit_required', 'file has weights without a unit; set weightUnit to kg or lb');
  }

  const sessions: SourceSession[] = [];
  for (const batch of splitIntoBatches(fileSessions))
    sessions.push(...(await excludeDuplicates(database, user.id, batch)));
  const customExercises = await listEntities(database, user.id, 'customExercise');
  const matching = await matchExercises(user.id, sessions, customExercises, choices.matches);
  const flags = await flagImplausibleValues(isUnitMissing ? [] : sessions, matching);

  const uncountedLines = new Set(choices.uncountedLines);
  const result = dryRun
    ? { importId: null, sessionCount: sessions.length, setCount: countSets(sessions) }
    : await saveImport(database, { userId: user.id, format: report.format, sessions, matching, uncountedLines });
  const dates = sessions.map(({ date }) => date).sort();
  return {
    ...report,
    ...flags,
    ...result,
    duplicateSessionCount: fileSessions.length - result.sessionCount,
    firstDate: dates[0] ?? null,
    lastDate: dates.at(-1) ?? null,
    exerciseMatches: matching.matches,
    unmatchedExerciseNames: matching.matches.filter(({ exerciseId }) => !exerciseId).map(({ name }) => name),
  };
}
