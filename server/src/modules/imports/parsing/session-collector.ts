import { uuidSchema } from '@ironweek/core/common/field-schemas';
import { exerciseIdSchema } from '@ironweek/core/exercises/schemas';
import { loadTypeSchema } from '@ironweek/core/exercises/taxonomy';
import { MAX_EXERCISES_PER_SESSION, MAX_SETS_PER_SESSION } from '@ironweek/core/sessions/schemas';
import { type ImportOptions, MAX_IMPORT_EXERCISES } from '@ironweek/core/transfer/schemas';
import type { ZodType } from 'zod';
import { ApiError } from '../../../common/api-error';
import { type Field, foldLabel } from './columns';
import { type DateParts, parseDateParts } from './dates';
import { readRowType, readSet } from './read-set';
import type { RowReader } from './row-reader';
import {
  countSets,
  type ExerciseBlock,
  type SetFields,
  type SourceExercise,
  type SourceSession,
  type SourceSet,
} from './source-history';

const MAX_SESSIONS = 100_000;
const MAX_CATEGORY_LENGTH = 50;
const MAX_INTERNED_SETS = 20_000;

interface CollectedBlock extends ExerciseBlock {
  exerciseOrder: string;
  lastSetNumber: number;
}

/** A session whose times are unresolved, because the order of day and month depends on the whole file. */
export interface CollectedSession extends Pick<SourceSession, 'id' | 'routineId' | 'name' | 'notes'> {
  line: number;
  dateParts: DateParts;
  startedAtText: string;
  endedAtText: string;
  durationText: string;
  blocks: CollectedBlock[];
}

export function checkLimit(subject: string, count: number, maxCount: number): void {
  if (count > maxCount) throw new ApiError('import_limit_exceeded', `file must have at most ${maxCount} ${subject}`);
}

function readOwnField<Value>(row: RowReader, field: Field, schema: ZodType<Value>): Value | undefined {
  const text = row.isOwnFormat ? row.getCell(field) : '';
  return text ? schema.safeParse(text).data : undefined;
}

/** Interleaved rows of a superset continue their exercise. Set numbers that restart begin another occurrence of it. */
function continuesBlock(
  row: RowReader,
  set: SetFields | undefined,
  block: CollectedBlock,
  isLatestBlock: boolean,
): boolean {
  if (row.isOwnFormat) return block.exerciseOrder === row.getCell('exerciseOrder');
  const setNumber = parseFloat(row.getCell('setOrder'));
  if (Number.isNaN(setNumber)) return isLatestBlock || set?.type !== 'warmup' || block.lastSetNumber < 0;
  return isLatestBlock ? setNumber >= block.lastSetNumber : setNumber > block.lastSetNumber;
}

/** Groups rows into sessions and exercises. */
export class SessionCollector {
  private readonly sessionsByKey = new Map<string, CollectedSession>();
  private readonly exercisesByKey = new Map<string, SourceExercise>();
  private readonly setsByKey = new Map<string, SourceSet>();

  constructor(private readonly options: ImportOptions) {}

  listSessions(): CollectedSession[] {
    return [...this.sessionsByKey.values()];
  }

  addRow(row: RowReader): void {
    if (!row.matchesLayout()) return row.skipRow('wrong_column_count');
    const session = this.findOrAddSession(row);
    if (!session) return row.skipRow('invalid_date', 'date');
    session.notes ||= row.appendNotes('', 'sessionNotes');
    const rowType = readRowType(row);
    if (!rowType || rowType === 'rest') return;

    const exerciseName = row.readName('exerciseName');
    if (!exerciseName) return rowType === 'note' && row.isOwnFormat ? undefined : row.skipRow('missing_exercise');
    if (rowType === 'note') return this.addToBlock(row, session, exerciseName);
    const set = readSet(row, rowType, exerciseName, this.options);
    if (set) this.addToBlock(row, session, exerciseName, set);
  }

  private addToBlock(row: RowReader, session: CollectedSession, exerciseName: string, set?: SetFields): void {
    if (set && countSets([session]) >= MAX_SETS_PER_SESSION) return row.skipRow('session_too_large');
    const exercise = this.findOrAddExercise(row, exerciseName);
    let block = session.blocks.findLast((candidate) => candidate.exercise === exercise);
    if (!block || !continuesBlock(row, set, block, block === session.blocks.at(-1))) {
      if (session.blocks.length >= MAX_EXERCISES_PER_SESSION) return row.skipRow('session_too_large');
      block = {
        exercise,
        firstLine: row.line,
        notes: '',
        sets: [],
        exerciseOrder: row.getCell('exerciseOrder'),
        lastSetNumber: -1,
      };
      session.blocks = session.blocks.concat(block);
    }
    block.notes = row.appendNotes(block.notes, 'exerciseNotes');
    const setNumber = parseInt(row.getCell('setOrder'), 10);
    if (setNumber >= 0) block.lastSetNumber = setNumber;
    // `push` reserves 17 elements per array, which is five times the typical length.
    if (set) block.sets = block.sets.concat(this.internSet({ lineOffset: row.line - block.firstLine, ...set }));
  }

  /** A history repeats few distinct sets. One object per row would take twice the size of the file. */
  private internSet(set: SourceSet): SourceSet {
    const key = Object.values(set).join();
    const knownSet = this.setsByKey.get(key);
    if (!knownSet && this.setsByKey.size < MAX_INTERNED_SETS) this.setsByKey.set(key, set);
    return knownSet ?? set;
  }

  private findOrAddSession(row: RowReader): CollectedSession | undefined {
    const id = readOwnField(row, 'sessionId', uuidSchema);
    const key = id ?? `${row.getCell('date')}\n${row.getCell('startedAt')}\n${foldLabel(row.getCell('sessionName'))}`;
    const knownSession = this.sessionsByKey.get(key);
    if (knownSession) return knownSession;
    const dateParts = parseDateParts(row.getCell('date'));
    if (!dateParts) return undefined;
    const session: CollectedSession = {
      id,
      routineId: readOwnField(row, 'routineId', uuidSchema),
      name: row.readName('sessionName'),
      notes: '',
      line: row.line,
      dateParts,
      startedAtText: row.getCell('startedAt'),
      endedAtText: row.getCell('endedAt'),
      durationText: row.getCell('duration'),
      blocks: [],
    };
    checkLimit('sessions', this.sessionsByKey.set(key, session).size, MAX_SESSIONS);
    return session;
  }

  private findOrAddExercise(row: RowReader, name: string): SourceExercise {
    const id = readOwnField(row, 'exerciseId', exerciseIdSchema);
    const loadType = readOwnField(row, 'loadType', loadTypeSchema);
    const key = id ? `${id}\n${loadType}\n${name}` : name;
    const exercise = this.exercisesByKey.get(key) ?? {
      name,
      id,
      loadType,
      category: row.getCell('category').slice(0, MAX_CATEGORY_LENGTH),
    };
    checkLimit('exercise names', this.exercisesByKey.set(key, exercise).size, MAX_IMPORT_EXERCISES);
    return exercise;
  }
}
