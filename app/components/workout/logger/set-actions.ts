import { getPreviousSet } from '@ironweek/core/workout/draft';
import { reviewDraft } from '@ironweek/core/workout/finish';
import { removeSet, restoreSet, updateSets } from '@ironweek/core/workout/set-edits';
import { tickSet, untickSet } from '@ironweek/core/workout/set-sequence';
import { pick } from 'es-toolkit/object';
import { AccessibilityInfo } from 'react-native';
import { i18n } from '../../../locales/i18n';
import { requestChoice } from '../../common/choice-request';
import { playHaptic } from '../../common/haptics';
import { closePad, focusField, verifySet } from './field-actions';
import { editDraft, getDraft, locateSet, offerUndo, type Logger } from './logger';

export async function toggleSet(logger: Logger, setKey: number): Promise<void> {
  if (locateSet(logger, setKey)?.set.done) {
    editDraft(logger, (draft) => untickSet(draft, setKey));
    return;
  }
  const isEditingOtherSet = (logger.viewStore.getState().edit?.setKey ?? setKey) !== setKey;
  if (isEditingOtherSet && !(await closePad(logger))) return;
  if (!(await verifySet(logger, setKey))) return;

  logger.viewStore.setState({ edit: null });
  editDraft(logger, (draft) =>
    logger.isLive ? tickSet(draft, setKey, Date.now()) : updateSets(draft, [setKey], { done: true }),
  );
  const draft = getDraft(logger);
  const isRecord = draft && logger.analyzeDraft(draft).recordsBySetKey.has(setKey);
  playHaptic(isRecord ? 'success' : 'impact');
  if (isRecord) AccessibilityInfo.announceForAccessibility(i18n.t('workout.records.new'));
}

/** Moves the pad to the row's second field; from there it ticks the set, or closes when that is already ticked. */
export async function advanceField(logger: Logger): Promise<void> {
  const { edit } = logger.viewStore.getState();
  const location = edit && locateSet(logger, edit.setKey);
  if (!location) return;
  const [firstField, secondField] = location.exercise.fields;
  if (edit.field === firstField) await focusField(logger, edit.setKey, secondField);
  else await (location.set.done ? closePad(logger) : toggleSet(logger, edit.setKey));
}

export async function copyPreviousSet(logger: Logger, setKey: number): Promise<void> {
  const location = locateSet(logger, setKey);
  const previousSet = location && getPreviousSet(location);
  if (!previousSet) return;
  editDraft(logger, (draft) => updateSets(draft, [setKey], pick(previousSet, location.exercise.fields)));
  await closePad(logger);
}

export function deleteSet(logger: Logger, setKey: number): void {
  const location = locateSet(logger, setKey);
  if (!location) return;
  editDraft(logger, (draft) => removeSet(draft, setKey));
  void closePad(logger);
  offerUndo(logger, i18n.t('workout.set.deleted'), (draft) => restoreSet(draft, location));
}

/** Asks what to do about unticked sets before a save. Resolves to null when the user wants to continue logging. */
export async function resolveUntickedSets(logger: Logger): Promise<'save' | 'discard' | null> {
  const draft = (await closePad(logger)) && getDraft(logger);
  if (!draft) return null;
  const { doneCount, untickedCount, completableSetKeys } = reviewDraft(draft);
  const hasTickedSets = doneCount > 0;
  if (hasTickedSets && untickedCount === 0) return 'save';

  const isUnstarted = logger.isLive && !hasTickedSets;
  const continueChoice = { value: null, label: i18n.t('workout.finish.keepGoing') };
  const choice = await requestChoice({
    title: hasTickedSets
      ? i18n.t('workout.finish.untickedTitle', { count: untickedCount })
      : i18n.t('workout.finish.emptyTitle'),
    message: i18n.t('workout.finish.untickedMessage'),
    choices: [
      isUnstarted && continueChoice,
      hasTickedSets && { value: 'save', label: i18n.t('workout.finish.dropUnticked') },
      completableSetKeys.length > 0 && {
        value: 'complete',
        label: i18n.t('workout.finish.tickRest', { count: completableSetKeys.length }),
      },
      !isUnstarted && continueChoice,
      isUnstarted && { value: 'discard', label: i18n.t('workout.discard.action'), isDestructive: true },
    ],
  });
  if (choice !== 'complete') return choice;

  for (const setKey of completableSetKeys) {
    if (!(await verifySet(logger, setKey))) return null;
    editDraft(logger, (current) => updateSets(current, [setKey], { done: true }));
    if (!locateSet(logger, setKey)?.set.done) return null;
  }
  return 'save';
}
