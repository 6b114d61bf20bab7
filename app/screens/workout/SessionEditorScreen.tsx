import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { loadEditorState, type EditorState } from '../../components/workout/editor/editor-state';
import { SessionEditor } from '../../components/workout/editor/SessionEditor';
import { SessionLoadState } from '../../components/workout/SessionLoadState';
import type { ScreenProps } from '../../navigation/param-lists';
import { useStorageLoad } from '../../store/use-storage-load';

export function SessionEditorScreen({ route }: ScreenProps<'SessionEditor'>) {
  const { sessionId, date, loadedState = null } = route.params ?? {};
  const { t } = useTranslation();
  const [editorState, setEditorState] = useState<EditorState | null>(loadedState);
  const loadState = useCallback(() => loadEditorState(sessionId, date).then(setEditorState), [sessionId, date]);
  const load = useStorageLoad(loadedState ? null : loadState);
  const title = t(sessionId ? 'workout.editor.editTitle' : 'workout.editor.addTitle');
  if (editorState) return <SessionEditor key={editorState.draft.sessionId} initialState={editorState} title={title} />;

  return (
    <Screen header={<BackHeader variant="close" title={title} />}>
      <SessionLoadState {...load} />
    </Screen>
  );
}
