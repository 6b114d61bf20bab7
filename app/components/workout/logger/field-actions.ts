import type { SetField } from '@ironweek/core/workout/draft';
import { updateExercises } from '@ironweek/core/workout/exercise-edits';
import { getFieldUnits, MAX_VALUE_BY_FIELD, parseFieldText } from '@ironweek/core/workout/field-input';
import { findImplausibleDraftValue, type ImplausibleValue } from '@ironweek/core/workout/implausible-value';
import { findMissingField, listLinkedSetKeys, updateSets } from '@ironweek/core/workout/set-edits';
import { i18n } from '../../../locales/i18n';
import { formatSetField } from '../../../locales/set-formats';
import { getUser } from '../../../store/account';
import { requestChoice } from '../../common/choice-request';
import { playHaptic } from '../../common/haptics';
import { dismissToast } from '../../common/toast';
import { editDraft, getDraft, locateSet, type FieldEdit, type Logger, type LoggerSheet } from './logger';

function beginEdit(logger: Logger, setKey: number, field: SetField, problem: FieldEdit['problem'] = null): void {
  const location = locateSet(logger, setKey);
  if (!location) return;
  // A toast would cover the pad's keys.
  dismissToast();
  const linkedSetKeys = listLinkedSetKeys(location, field);
  logger.viewStore.setState({
    edit: { setKey, field, linkedSetKeys, initialValue: location.set[field], text: null, problem },
  });
}

async function confirmValue({ field, value, bestValue }: ImplausibleValue, name: string): Promise<boolean> {
  const { units } = getUser();
  const choice = await requestChoice({
    title: i18n.t('workout.typo.title', { value: formatSetField(field, value, units) }),
    message:
      bestValue === null
        ? i18n.t('workout.typo.messageWithoutBest', { name })
        : i18n.t('workout.typo.message', { name, best: formatSetField(field, bestValue, units) }),
    choices: [
      { value: 'change', label: i18n.t('workout.typo.fix') },
      { value: 'confirm', label: i18n.t('workout.typo.confirm') },
    ],
  });
  return choice === 'confirm';
}

/** Resolves to whether the set may be ticked. Otherwise the pad is open on the field that is empty or was mistyped. */
export async function verifySet(logger: Logger, setKey: number): Promise<boolean> {
  const draft = getDraft(logger);
  const location = locateSet(logger, setKey);
  if (!draft || !location) return false;

  const missingField = findMissingField(location);
  if (missingField) {
    beginEdit(logger, setKey, missingField, 'missing');
    return false;
  }
  const implausibleValue = findImplausibleDraftValue(draft, location, logger.analyzeDraft(draft).priorRecords);
  if (!implausibleValue || (await confirmValue(implausibleValue, location.exercise.name))) return true;
  editDraft(logger, (current) => updateExercises(current, [location.exercise.key], { isExpanded: true }));
  beginEdit(logger, setKey, implausibleValue.field);
  return false;
}

/** Verifies a ticked set again after its value was edited, and unticks it when that fails. */
async function commitEdit(logger: Logger): Promise<boolean> {
  const { edit } = logger.viewStore.getState();
  const set = edit && locateSet(logger, edit.setKey)?.set;
  if (!edit || !set?.done || set[edit.field] === edit.initialValue || (await verifySet(logger, set.key))) return true;
  editDraft(logger, (draft) => updateSets(draft, [set.key], { done: false }));
  return false;
}

export async function focusField(logger: Logger, setKey: number, field: SetField): Promise<void> {
  if (await commitEdit(logger)) beginEdit(logger, setKey, field);
}

/** Resolves to false when the edited value needs correcting, and then keeps the pad open. */
export async function closePad(logger: Logger): Promise<boolean> {
  if (!logger.viewStore.getState().edit) return true;
  const isCommitted = await commitEdit(logger);
  if (isCommitted) logger.viewStore.setState({ edit: null });
  return isCommitted;
}

export async function openSheet(logger: Logger, sheet: LoggerSheet): Promise<void> {
  if (await closePad(logger)) logger.viewStore.setState({ sheet });
}

export function closeSheet(logger: Logger): void {
  logger.viewStore.setState({ sheet: null });
}

export function setFieldValue(logger: Logger, value: number | null, text: string | null = null): void {
  const { edit } = logger.viewStore.getState();
  if (!edit) return;
  if (value !== null && value > MAX_VALUE_BY_FIELD[edit.field]) {
    playHaptic('warning');
    logger.viewStore.setState({ edit: { ...edit, problem: 'range' } });
    return;
  }
  logger.viewStore.setState({ edit: { ...edit, text, problem: null } });
  editDraft(logger, (draft) => updateSets(draft, edit.linkedSetKeys, { [edit.field]: value }));
}

/** `updateText` receives the text typed so far. */
export function typeIntoField(logger: Logger, updateText: (text: string, field: SetField) => string): void {
  const { edit } = logger.viewStore.getState();
  const location = edit && locateSet(logger, edit.setKey);
  if (!location) return;
  const text = updateText(edit.text ?? '', edit.field);
  setFieldValue(logger, parseFieldText(text, edit.field, getFieldUnits(location.exercise, getUser().units)), text);
}
