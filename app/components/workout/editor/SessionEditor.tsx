import { convertToSession } from '@ironweek/core/workout/finish';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsavedChangesGuard } from '../../../hooks/use-unsaved-changes-guard';
import { createDraftStore } from '../../../store/workout-draft';
import { spacing } from '../../../theme/tokens';
import { BackHeader } from '../../common/BackHeader';
import { Button } from '../../common/Button';
import { showErrorToast } from '../../common/toast';
import { createLogger, getDraft, useDraftSelector } from '../logger/logger';
import { LoggerBody } from '../logger/LoggerBody';
import { resolveUntickedSets } from '../logger/set-actions';
import { saveSessionWithUndo } from '../session-actions';
import type { EditorState } from './editor-state';
import { FillFromRoutineButton } from './FillFromRoutineButton';
import { SessionDetailsCard } from './SessionDetailsCard';

/** Edits a draft of its own, in memory, so a workout in progress is untouched. */
export function SessionEditor({ initialState, title }: { initialState: EditorState; title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [logger] = useState(() => createLogger(createDraftStore(initialState.draft), { isLive: false }));
  const [durationMs, setDurationMs] = useState(initialState.durationMs);
  const [isSaving, setIsSaving] = useState(false);
  const isDraftEdited = useDraftSelector(logger, (draft) => draft !== initialState.draft);
  const { allowLeave } = useUnsavedChangesGuard(isDraftEdited || durationMs !== initialState.durationMs);

  async function saveSession() {
    if (Number.isNaN(durationMs) || Date.parse(getDraft(logger)?.startedAt ?? '') > Date.now()) {
      return showErrorToast(t('workout.editor.checkDetails'));
    }
    const draft = (await resolveUntickedSets(logger)) === 'save' && getDraft(logger);
    if (!draft) return;
    const endedAtMs = durationMs === null ? null : Date.parse(draft.startedAt) + durationMs;
    setIsSaving(true);
    if (!(await saveSessionWithUndo(convertToSession(draft, endedAtMs)))) return setIsSaving(false);
    allowLeave();
    navigation.goBack();
  }

  const saveButton = (
    <Button
      variant="tinted"
      size="medium"
      label={t('common.save')}
      disabled={isSaving}
      onPress={() => void saveSession()}
      style={{ marginRight: spacing.sm }}
    />
  );
  return (
    <LoggerBody
      logger={logger}
      header={<BackHeader variant="close" title={title} actions={saveButton} />}
      intro={<SessionDetailsCard logger={logger} durationMs={durationMs} onDurationChange={setDurationMs} />}
      actions={<FillFromRoutineButton logger={logger} />}
    />
  );
}
