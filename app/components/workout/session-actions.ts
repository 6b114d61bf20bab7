import type { Session } from '@ironweek/core/sessions/schemas';
import { listRecordChanges, type RecordChange } from '@ironweek/core/workout/record-changes';
import { compact } from 'es-toolkit/array';
import { getExerciseLookup } from '../../hooks/use-exercise-lookup';
import { getPersonalRecords } from '../../hooks/use-personal-records';
import { getStreak } from '../../hooks/use-streak';
import { i18n } from '../../locales/i18n';
import { formatRecordValue } from '../../locales/record-formats';
import { getUser } from '../../store/account';
import { unlockEarnedAchievements } from '../../store/achievements';
import { deleteEntity, saveEntity } from '../../store/entities';
import { loadSession } from '../../store/sessions';
import { showFailureToast } from '../common/failure-toast';
import { showUndoToast } from '../common/toast';

function describeRecordChange({ exerciseId, kind, value }: RecordChange): string | null {
  const name = getExerciseLookup()(exerciseId)?.name;
  if (!name) return null;
  if (value === null) return i18n.t('workout.changes.none', { name });
  return i18n.t(`workout.changes.${kind === 'est_1rm' ? 'estimate' : 'best'}`, {
    name,
    value: formatRecordValue(kind, value, getUser().units),
  });
}

/** Runs `write`, then shows `headline`, its effect on the records and the streak, and an undo. Resolves to whether it succeeded. */
async function changeSession(sessionId: string, headline: string, write: () => Promise<unknown>): Promise<boolean> {
  try {
    const previousSession = await loadSession(sessionId);
    const previousRecords = getPersonalRecords().currentRecords;
    const previousStreak = getStreak().current;
    await write();

    const [firstChange, ...otherChanges] = compact(
      listRecordChanges(previousRecords, getPersonalRecords().currentRecords).map(describeRecordChange),
    );
    const streak = getStreak().current;
    const sentences = [
      headline,
      firstChange,
      otherChanges.length > 0 && i18n.t('workout.changes.more', { count: otherChanges.length }),
      streak !== previousStreak && i18n.t('workout.changes.streak', { count: streak }),
    ];
    showUndoToast(compact(sentences).join(' '), () =>
      previousSession ? saveEntity('session', previousSession) : deleteEntity('session', sessionId),
    );
    return true;
  } catch (error) {
    showFailureToast(error);
    return false;
  }
}

/** Resolves to whether the session was saved. Reports either outcome in a toast. */
export function saveSessionWithUndo(session: Omit<Session, 'updatedAt'>): Promise<boolean> {
  return changeSession(session.id, i18n.t('workout.changes.saved'), async () => {
    await saveEntity('session', session);
    unlockEarnedAchievements(session.endedAt ?? session.startedAt);
  });
}

/** Resolves to whether the session was deleted. Reports either outcome in a toast. */
export function deleteSessionWithUndo(sessionId: string): Promise<boolean> {
  return changeSession(sessionId, i18n.t('workout.changes.deleted'), () => deleteEntity('session', sessionId));
}
