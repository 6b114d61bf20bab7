import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import type { Session, SetEntry } from '@ironweek/core/sessions/schemas';
import { listPerformedExercises } from '@ironweek/core/sessions/session-exercises';
import { resolveLoadType } from '@ironweek/core/sessions/session-summary';
import { type Options, stringify } from 'csv-stringify/sync';
import { iterateCooperatively } from '../../common/iterate-cooperatively';
import type { Executor } from '../../database/database';
import { readEntityPages } from '../sync/entity-pages';
import { escapeCell, WORKOUT_CSV_HEADERS } from './workout-csv-format';

type Row = Partial<Record<keyof typeof WORKOUT_CSV_HEADERS, string | number | null>>;

const CSV_OPTIONS: Options = {
  columns: WORKOUT_CSV_HEADERS,
  record_delimiter: 'windows',
  // A spreadsheet may also split at a semicolon or a tab, which would start a new, unescaped cell.
  quoted_match: /[;\t\r\n]/,
  cast: { string: escapeCell },
};

/** Adds `shared` to every row and `firstRowOnly` to the first. Without `rows`, one row keeps those values. */
function extendRows(rows: Row[], shared: Row, firstRowOnly: Row): Row[] {
  const [firstRow, ...otherRows] = rows;
  return [{ ...firstRow, ...firstRowOnly }, ...otherRows].map((row) => Object.assign(row, shared));
}

function buildSetRow(set: SetEntry, index: number): Row {
  return {
    setOrder: index + 1,
    setType: set.type ?? 'working',
    weight: set.weightKg,
    reps: set.reps,
    seconds: set.durationSec,
    distance: set.distanceM,
    rpe: set.rpe,
    done: set.done ? 'yes' : 'no',
    supersetId: set.supersetId,
  };
}

function buildSessionRows(session: Session): Row[] {
  const exerciseRows = listPerformedExercises(session).flatMap(({ exerciseId, name, notes, sets }, index) => {
    const exerciseName = getCatalogExercise(exerciseId)?.name ?? name ?? exerciseId;
    const loadType = resolveLoadType(session, exerciseId, getCatalogExercise);
    const shared = { exerciseOrder: index + 1, exerciseId, exerciseName, loadType };
    return extendRows(sets.map(buildSetRow), shared, { exerciseNotes: notes });
  });
  const { id: sessionId, name: sessionName, notes, date, startedAt, endedAt, routineId } = session;
  return extendRows(
    exerciseRows,
    { sessionId, sessionName, date, startedAt, endedAt, routineId },
    { sessionNotes: notes },
  );
}

/** Yields the user's completed sessions as CSV, one row per set, newest session first. */
export async function* generateWorkoutCsv(executor: Executor, userId: string): AsyncGenerator<string> {
  // Excel reads a file without a byte order mark in a legacy encoding.
  yield stringify([], { ...CSV_OPTIONS, header: true, bom: true });
  for await (const sessions of readEntityPages(executor, userId, 'session')) {
    let content = '';
    await iterateCooperatively(sessions, (session) => {
      if (session.state === 'completed') content += stringify(buildSessionRows(session), CSV_OPTIONS);
    });
    if (content) yield content;
  }
}
