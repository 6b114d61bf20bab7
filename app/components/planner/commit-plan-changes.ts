import { invertPlanChanges, type PlanChange } from '@ironweek/core/planner/plan-changes';
import { moveWorkout } from '@ironweek/core/planner/plan-edits';
import type { DayView } from '@ironweek/core/planner/week-view';
import { noop } from 'es-toolkit/function';
import { getPlannerContext } from '../../hooks/use-planner-context';
import { deleteEntity, saveEntity } from '../../store/entities';
import { showFailureToast } from '../common/failure-toast';
import { showUndoToast } from '../common/toast';
import { describeMove } from './day-text';

async function writeChanges(changes: readonly PlanChange[], onWritten?: () => void): Promise<void> {
  for (const { type, key, value } of changes) {
    await (value ? saveEntity(type, value) : deleteEntity(type, key));
    onWritten?.();
  }
}

/**
 * Saves `changes` and, given an `undoMessage`, offers to undo them. After a failed write it reverts the earlier ones
 * and shows the error. Resolves to whether everything was saved.
 */
export async function commitPlanChanges(changes: readonly PlanChange[], undoMessage?: string): Promise<boolean> {
  const context = getPlannerContext();
  let writtenCount = 0;
  try {
    await writeChanges(changes, () => writtenCount++);
  } catch (error) {
    // The first error is the one to report; a failed revert has the same cause.
    await writeChanges(invertPlanChanges(context, changes.slice(0, writtenCount))).catch(noop);
    showFailureToast(error);
    return false;
  }
  if (undoMessage && changes.length > 0)
    showUndoToast(undoMessage, () => writeChanges(invertPlanChanges(context, changes)));
  return true;
}

/** Moves or swaps a workout for its week only. */
export function commitMove(source: DayView, target: DayView): Promise<boolean> {
  return commitPlanChanges(moveWorkout(getPlannerContext(), source.date, target.date), describeMove(source, target));
}
