import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { SessionDetail } from '../../components/progress/session/SessionDetail';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { deleteSessionWithUndo } from '../../components/workout/session-actions';
import { SessionLoadState } from '../../components/workout/SessionLoadState';
import { useStartWorkout } from '../../hooks/use-start-workout';
import { useTrainingLog } from '../../hooks/use-training-log';
import { formatRelativeDate, formatTime } from '../../locales/date-formats';
import type { ScreenProps } from '../../navigation/param-lists';
import { useSession } from '../../store/sessions';
import { SessionMenu } from './SessionMenu';

export function SessionDetailScreen({ navigation, route }: ScreenProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const { history, display, onSelectExercise } = useTrainingLog();
  const { session, ...load } = useSession(sessionId);
  const startWorkout = useStartWorkout();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteSession() {
    setIsDeleting(true);
    if (await deleteSessionWithUndo(sessionId)) navigation.goBack();
    else setIsDeleting(false);
  }

  if (!session) {
    return <Screen header={<BackHeader />}>{!isDeleting && <SessionLoadState {...load} />}</Screen>;
  }

  const title = session.name ?? t('workout.defaultName');
  return (
    <Screen
      header={
        <BackHeader
          title={title}
          subtitle={`${formatRelativeDate(session.date, display.today, 'withWeekday')} · ${formatTime(session.startedAt)}`}
          actions={<SessionMenu sessionId={sessionId} title={title} onDelete={() => void deleteSession()} />}
        />
      }
      footer={
        <Button
          icon={Repeat}
          label={t('progress.session.repeat')}
          onPress={() => startWorkout({ repeatSessionId: sessionId })}
        />
      }
    >
      <SyncBadge type="session" entityKey={sessionId} />
      <SessionDetail
        session={session}
        records={history.recordsBySessionId.get(sessionId)}
        display={display}
        onSelectExercise={onSelectExercise}
      />
    </Screen>
  );
}
