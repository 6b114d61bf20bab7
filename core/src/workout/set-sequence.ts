import { sortBy } from 'es-toolkit/array';
import { MAX_REST_SEC } from '../routines/schemas';
import { isMainSet, type SetLocation, type WorkoutDraft } from './draft';
import { groupExercises, updateExercises } from './exercise-edits';
import { updateSets } from './set-edits';

const MAX_WARM_UP_REST_SEC = 60;

interface SequencedSet extends SetLocation {
  groupIndex: number;
  /** 0 for the leading warm-ups. A drop set shares the round of the main set before it. */
  round: number;
}

/** Lists the sets in the order in which they are performed: a superset alternates between its exercises. */
function sequenceSets(draft: WorkoutDraft): SequencedSet[] {
  return groupExercises(draft.exercises).flatMap((group, groupIndex) => {
    const sets = group.flatMap((exercise) => {
      let round = 0;
      return exercise.sets.map((set, setIndex) => {
        if (isMainSet(set)) round += 1;
        return { exercise, set, setIndex, groupIndex, round };
      });
    });
    return group.length > 1 ? sortBy(sets, ['round']) : sets;
  });
}

/** Returns the first unticked set from the last ticked one onwards, or else the first one that was skipped. */
export function findNextSet(draft: WorkoutDraft): SequencedSet | undefined {
  const sequence = sequenceSets(draft);
  const lastIndex = sequence.findIndex(({ set }) => set.key === draft.lastTick?.setKey);
  return sequence.find(({ set }, index) => !set.done && index >= lastIndex) ?? sequence.find(({ set }) => !set.done);
}

function computeRestSec(draft: WorkoutDraft, ticked: SequencedSet, next: SequencedSet | undefined): number {
  const { restSec } = ticked.exercise;
  // Without a routine, the next set is often added during the rest.
  if (!next) return draft.routineId ? 0 : restSec;
  if (ticked.set.type === 'warmup') return Math.min(restSec, MAX_WARM_UP_REST_SEC);
  return next.groupIndex === ticked.groupIndex && next.round === ticked.round ? 0 : restSec;
}

/** Expands a group unless that would move the rows of an expanded exercise below it. */
function revealGroup(draft: WorkoutDraft, groupIndex: number): WorkoutDraft {
  const [group = [], ...laterGroups] = groupExercises(draft.exercises).slice(groupIndex);
  const hasVisibleRows = [...group, ...laterGroups.flat()].some((exercise) => exercise.isExpanded);
  return hasVisibleRows
    ? draft
    : updateExercises(
        draft,
        group.map(({ key }) => key),
        { isExpanded: true },
      );
}

/** Ticks a set of a live workout and starts its rest. There is no rest within a superset round or before a drop set. */
export function tickSet(draft: WorkoutDraft, setKey: number, nowMs: number): WorkoutDraft {
  const ticked = sequenceSets(draft).find(({ set }) => set.key === setKey);
  if (!ticked) return draft;
  const tickedDraft = { ...updateSets(draft, [setKey], { done: true }), lastTick: { setKey, atMs: nowMs } };
  const next = findNextSet(tickedDraft);
  const restSec = computeRestSec(draft, ticked, next);
  const rest = restSec > 0 ? { startedAtMs: nowMs, endsAtMs: nowMs + restSec * 1000 } : null;
  return { ...(next ? revealGroup(tickedDraft, next.groupIndex) : tickedDraft), rest };
}

/** Also cancels the rest that the set started. */
export function untickSet(draft: WorkoutDraft, setKey: number): WorkoutDraft {
  return {
    ...updateSets(draft, [setKey], { done: false }),
    rest: draft.lastTick?.setKey === setKey ? null : draft.rest,
  };
}

/** Moves the end of the rest by `offsetSec`. The rest ends when that leaves no time after `nowMs`. */
export function adjustRest(draft: WorkoutDraft, offsetSec: number, nowMs: number): WorkoutDraft {
  if (!draft.rest) return draft;
  const endsAtMs = Math.min(draft.rest.endsAtMs + offsetSec * 1000, nowMs + MAX_REST_SEC * 1000);
  return { ...draft, rest: endsAtMs > nowMs ? { ...draft.rest, endsAtMs } : null };
}
