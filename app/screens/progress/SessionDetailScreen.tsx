import { useFocusEffect } from '@react-navigation/native';
import Repeat from '@lucide/icons/icons/repeat';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { SessionDetail } from '../../components/progress/session/SessionDetail';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { SessionLoadState } from '../../components/workout/SessionLoadState';
import { useStartWorkout } from '../../hooks/use-start-workout';
import { useTrainingLog } from '../../hooks/use-training-log';
import { formatRelativeDate, formatTime } from '../../locales/date-formats';
import type { ScreenProps } from '../../navigation/param-lists';
import { useSession, useSessionSummary } from '../../store/sessions';
import { SessionMenu } from './SessionMenu';

export function SessionDetailScreen({ navigation, route }: ScreenProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const { history, display, onSelectExercise } = useTrainingLog();
  const { session, ...load } = useSession(sessionId);
  const startWorkout = useStartWorkout();
  const isStored = useSessionSummary(sessionId) !== undefined;
  const [wasStored] = useState(isStored);
  const isDeleted = wasStored && !isStored;
  // The deletion can also come from another phone, or from a screen above this one.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  if (!session) {
    return <Screen header={<BackHeader />}>{!isDeleted && <SessionLoadState {...load} />}</Screen>;
  }

  const title = session.name ?? t('workout.defaultName');
  return (
    <Screen
      header={
        <BackHeader
          title={title}
          subtitle={`${formatRelativeDate(session.date, display.today, 'withWeekday')} · ${formatTime(session.startedAt)}`}
          actions={<SessionMenu sessionId={sessionId} title={title} />}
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
