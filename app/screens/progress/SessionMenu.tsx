import { noop } from 'es-toolkit/function';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import Pencil from '@lucide/icons/icons/pencil';
import Trash from '@lucide/icons/icons/trash';
import UsersRound from '@lucide/icons/icons/users-round';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/common/ActionSheet';
import { IconButton } from '../../components/common/IconButton';
import { loadEditorState } from '../../components/workout/editor/editor-state';
import { deleteSessionWithUndo } from '../../components/workout/session-actions';
import { durationsMs } from '../../theme/tokens';

interface SessionMenuProps {
  sessionId: string;
  title: string;
}

/** The header actions of a session's detail screen. */
export function SessionMenu({ sessionId, title }: SessionMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  // Reads the earlier months that the editor needs, so that it opens without waiting for storage.
  useEffect(() => {
    const timer = setTimeout(() => void loadEditorState(sessionId).catch(noop), durationsMs.slow);
    return () => clearTimeout(timer);
  }, [sessionId]);

  async function openEditor() {
    // After a failure, the editor loads the session itself and shows the error.
    const loadedState = await loadEditorState(sessionId).catch(() => null);
    navigation.navigate('SessionEditor', { sessionId, loadedState });
  }

  return (
    <>
      <IconButton icon={Pencil} label={t('workout.editor.editTitle')} onPress={() => void openEditor()} />
      <IconButton icon={Ellipsis} label={t('common.moreOptions')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={[
          {
            label: t('workout.celebration.saveAsRoutine'),
            icon: ClipboardList,
            onPress: () => navigation.navigate('RoutineEditor', { sourceSessionId: sessionId }),
          },
          {
            label: t('community.composer.postWorkout'),
            icon: UsersRound,
            onPress: () => navigation.navigate('PostComposer', { sessionId }),
          },
          {
            label: t('workout.editor.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => void deleteSessionWithUndo(sessionId),
          },
        ]}
      />
    </>
  );
}
