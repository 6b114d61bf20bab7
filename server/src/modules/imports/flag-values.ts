import { type FlaggedValue, type ImportReport, MAX_REPORTED_ROWS } from '@ironweek/core/transfer/schemas';
import { type CheckedField, type CheckedValues, findImplausibleValue } from '@ironweek/core/workout/implausible-value';
import { iterateCooperatively } from '../../common/iterate-cooperatively';
import type { ExerciseMatching } from './match-exercises';
import type { SourceSession } from './parsing/source-history';

const CHECKED_FIELDS: CheckedField[] = ['weightKg', 'reps', 'durationSec'];
/** The share of an exercise's best sessions that the reference excludes, so that one typo does not hide another. */
const OUTLIER_SHARE = 0.05;

type SessionMaxima = Record<CheckedField, number[]>;

function findUsualBest(maxima: readonly number[]): number | undefined {
  const outlierCount = Math.max(1, Math.ceil(maxima.length * OUTLIER_SHARE));
  return Float64Array.from(maxima)
    .sort()
    .at(-1 - outlierCount);
}

async function computeUsualBests(sessions: readonly SourceSession[], matching: ExerciseMatching) {
  const maximaById = new Map<string, SessionMaxima>();
  await iterateCooperatively(sessions, ({ blocks }) => {
    for (const { exercise, sets } of blocks) {
      const { id } = matching.getTarget(exercise);
      const maxima = maximaById.get(id) ?? { weightKg: [], reps: [], durationSec: [] };
      maximaById.set(id, maxima);
      for (const field of CHECKED_FIELDS) {
        const maximum = Math.max(...sets.map((set) => set[field] ?? 0));
        if (maximum > 0) maxima[field].push(maximum);
      }
    }
  });
  const bestsById = new Map<string, CheckedValues>();
  await iterateCooperatively(maximaById, ([id, maxima]) => {
    bestsById.set(id, Object.fromEntries(CHECKED_FIELDS.map((field) => [field, findUsualBest(maxima[field])])));
  });
  return bestsById;
}

/** Finds the sets with a value far beyond those of the same exercise in the other `sessions`. */
export async function flagImplausibleValues(
  sessions: readonly SourceSession[],
  matching: ExerciseMatching,
): Promise<Pick<ImportReport, 'flaggedValues' | 'flaggedValueCount'>> {
  const bestsById = await computeUsualBests(sessions, matching);
  const flaggedValues: FlaggedValue[] = [];
  let flaggedValueCount = 0;
  await iterateCooperatively(sessions, ({ date, blocks }) => {
    for (const { exercise, firstLine, sets } of blocks) {
      const { id, loadType } = matching.getTarget(exercise);
      for (const set of sets) {
        const implausibleValue = set.done && findImplausibleValue(set, loadType, bestsById.get(id) ?? {});
        if (implausibleValue && ++flaggedValueCount <= MAX_REPORTED_ROWS) {
          flaggedValues.push({
            line: firstLine + set.lineOffset,
            date,
            exerciseName: exercise.name,
            ...implausibleValue,
          });
        }
      }
    }
  });
  return { flaggedValues, flaggedValueCount };
}
