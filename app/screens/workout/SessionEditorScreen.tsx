import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { SkeletonList } from '../../components/common/Skeleton';
import { loadEditorState, type EditorState } from '../../components/workout/editor/editor-state';
import { SessionEditor } from '../../components/workout/editor/SessionEditor';
import type { ScreenProps } from '../../navigation/param-lists';
import { useStorageLoad } from '../../store/use-storage-load';

export function SessionEditorScreen({ navigation, route }: ScreenProps<'SessionEditor'>) {
  const { sessionId, date } = route.params ?? {};
  const { t } = useTranslation();
  const [editorState, setEditorState] = useState<EditorState | null>(null);
  const { isLoading, error, retry } = useStorageLoad(
    useCallback(() => loadEditorState(sessionId, date).then(setEditorState), [sessionId, date]),
  );
  const title = t(sessionId ? 'workout.editor.editTitle' : 'workout.editor.addTitle');
  if (editorState) return <SessionEditor key={editorState.draft.sessionId} initialState={editorState} title={title} />;

  return (
    <Screen header={<BackHeader variant="close" title={title} />}>
      {isLoading && <SkeletonList rowCount={2} rowHeight={240} />}
      {error && <ErrorState onRetry={retry} />}
      {!isLoading && !error && (
        <EmptyState
          icon={SearchX}
          title={t('workout.editor.missingTitle')}
          message={t('workout.editor.missingMessage')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
