import { randomUUID } from 'node:crypto';
import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import type { EntityInput } from '@ironweek/core/sync/registry';
import type { ImportFormat } from '@ironweek/core/transfer/schemas';
import { sql } from 'drizzle-orm';
import { defineBulkInsert } from '../../database/bulk-insert';
import type { Database } from '../../database/database';
import { lockUser } from '../accounts/users';
import { saveEntities } from '../sync/service';
import { deriveImportedId } from './derive-id';
import { excludeStoredIds } from './duplicates';
import type { ExerciseMatching } from './match-exercises';
import { countSets, type SourceSession } from './parsing/source-history';
import { importedEntities, imports } from './tables';

/** Sets plus sessions. It bounds the time for which a batch holds the event loop and the user's row lock. */
const BATCH_SIZE = 1500;

interface ImportPlan {
  userId: string;
  format: ImportFormat;
  /** Oldest first, so that no batch replays the records of an earlier one. */
  sessions: readonly SourceSession[];
  matching: ExerciseMatching;
  uncountedLines: ReadonlySet<number>;
}

const upsertImportedEntities = defineBulkInsert(importedEntities, (executor, selectRows) =>
  executor
    .insert(importedEntities)
    .select(selectRows)
    .onConflictDoUpdate({
      target: importedEntities.entityId,
      set: { importId: sql`excluded.import_id`, batchIndex: sql`excluded.batch_index` },
    })
    .prepare('upsert_imported_entities'),
);

export function splitIntoBatches(sessions: readonly SourceSession[]): SourceSession[][] {
  const batches: SourceSession[][] = [];
  let remainingSize = 0;
  for (const session of sessions) {
    if (remainingSize <= 0) {
      batches.push([]);
      remainingSize = BATCH_SIZE;
    }
    batches.at(-1)?.push(session);
    remainingSize -= 1 + countSets([session]);
  }
  return batches;
}

function buildSession(source: SourceSession, { userId, matching, uncountedLines }: ImportPlan): EntityInput<'session'> {
  const { key, date, startedAt, endedAt, routineId, name, notes, blocks } = source;
  return {
    id: deriveImportedId(userId, 'session', key),
    state: 'completed',
    date,
    startedAt,
    endedAt,
    routineId,
    name: name || undefined,
    notes: notes || undefined,
    exercises: blocks.map(({ exercise, notes: exerciseNotes }, exerciseIndex) => {
      const target = matching.getTarget(exercise);
      // Ironweek's own format carries the session's snapshot, which differs from the exercise after a rename.
      const snapshot = getCatalogExercise(target.id) ? undefined : exercise.id ? exercise : target;
      const loadType = snapshot && target.loadType;
      return {
        exerciseId: target.id,
        exerciseIndex,
        notes: exerciseNotes || undefined,
        name: snapshot?.name,
        loadType,
      };
    }),
    sets: blocks.flatMap(({ exercise, firstLine, sets }, exerciseIndex) =>
      sets.map((set, index) => ({
        exerciseId: matching.getTarget(exercise).id,
        exerciseIndex,
        index,
        ...set,
        done: set.done && !uncountedLines.has(firstLine + set.lineOffset),
      })),
    ),
  };
}

/**
 * Saves `plan` in one transaction per batch, so that the user's other writes proceed in between. An interrupted import
 * can be undone, or completed by importing the file again.
 */
export async function saveImport(database: Database, plan: ImportPlan) {
  const { userId, format, matching } = plan;
  const importId = randomUUID();
  const counts = { sessionCount: 0, setCount: 0 };
  for (const [batchIndex, batch] of splitIntoBatches(plan.sessions).entries()) {
    await database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      // A concurrent import of the same file may have saved these since the plan was made.
      const sources = await excludeStoredIds(transaction, userId, batch);
      if (sources.length === 0) return;
      const exercises = counts.sessionCount === 0 ? matching.newExercises : [];
      const sessions = sources.map((source) => buildSession(source, plan));
      await saveEntities(transaction, userId, 'customExercise', exercises);
      await saveEntities(transaction, userId, 'session', sessions);

      counts.sessionCount += sources.length;
      counts.setCount += countSets(sources);
      await transaction
        .insert(imports)
        .values({ id: importId, userId, format, ...counts })
        .onConflictDoUpdate({ target: imports.id, set: counts });
      await upsertImportedEntities(transaction, [
        ...exercises.map(({ id }) => ({ entityId: id, type: 'customExercise' as const, importId, batchIndex })),
        ...sessions.map(({ id }) => ({ entityId: id, type: 'session' as const, importId, batchIndex })),
      ]);
    });
  }
  return { importId: counts.sessionCount > 0 ? importId : null, ...counts };
}
