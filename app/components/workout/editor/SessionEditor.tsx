import { convertToSession } from '@ironweek/core/workout/finish';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsavedChangesGuard } from '../../../hooks/use-unsaved-changes-guard';
import { createDraftStore } from '../../../store/workout-draft';
import { BackHeader } from '../../common/BackHeader';
import { Button } from '../../common/Button';
import { showErrorToast } from '../../common/toast';
import { createLogger, getDraft, useDraftSelector } from '../logger/logger';
import { LoggerBody } from '../logger/LoggerBody';
import { resolveUntickedSets } from '../logger/set-actions';
import { deleteSessionWithUndo, saveSessionWithUndo } from '../session-actions';
import type { EditorState } from './editor-state';
import { FillFromRoutineButton } from './FillFromRoutineButton';
import { SessionDetailsCard } from './SessionDetailsCard';
import { spacing } from '../../../theme/tokens';

/** Edits a draft of its own, in memory, so a workout in progress is untouched. */
export function SessionEditor({ initialState, title }: { initialState: EditorState; title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [logger] = useState(() => createLogger(createDraftStore(initialState.draft), { isLive: false }));
  const [durationMs, setDurationMs] = useState(initialState.durationMs);
  const [isWriting, setIsWriting] = useState(false);
  const isDraftEdited = useDraftSelector(logger, (draft) => draft !== initialState.draft);
  const { allowLeave } = useUnsavedChangesGuard(isDraftEdited || durationMs !== initialState.durationMs);

  async function writeAndClose(write: Promise<boolean>) {
    setIsWriting(true);
    if (!(await write)) return setIsWriting(false);
    allowLeave();
    navigation.goBack();
  }

  async function saveSession() {
    if (Number.isNaN(durationMs) || Date.parse(getDraft(logger)?.startedAt ?? '') > Date.now()) {
      return showErrorToast(t('workout.editor.checkDetails'));
    }
    const draft = (await resolveUntickedSets(logger)) === 'save' && getDraft(logger);
    if (!draft) return;
    const endedAtMs = durationMs === null ? null : Date.parse(draft.startedAt) + durationMs;
    await writeAndClose(saveSessionWithUndo(convertToSession(draft, endedAtMs)));
  }

  const saveButton = (
    <Button
      variant="tinted"
      size="medium"
      label={t('common.save')}
      disabled={isWriting}
      onPress={() => void saveSession()}
      style={{ marginRight: spacing.sm }}
    />
  );
  return (
    <LoggerBody
      logger={logger}
      header={<BackHeader variant="close" title={title} actions={saveButton} />}
      intro={<SessionDetailsCard logger={logger} durationMs={durationMs} onDurationChange={setDurationMs} />}
      actions={
        <>
          <FillFromRoutineButton logger={logger} />
          {!initialState.isNew && (
            <Button
              variant="ghost"
              tone="error"
              size="medium"
              label={t('workout.editor.delete')}
              disabled={isWriting}
              onPress={() => void writeAndClose(deleteSessionWithUndo(initialState.draft.sessionId))}
            />
          )}
        </>
      }
    />
  );
}
