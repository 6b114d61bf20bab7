import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import type { Client, ClientTraining } from '@ironweek/core/coach/clients';
import { EMPTY_RECORD_HISTORY, updateRecordHistory } from '@ironweek/core/records/record-history';
import { useNavigation } from '@react-navigation/native';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import type { RootNavigation } from '../../../navigation/param-lists';
import { useClientTrainingQuery } from '../../../services/api/coach-client-data';
import { spacing } from '../../../theme/tokens';
import { EmptyState } from '../../common/EmptyState';
import { QueryState } from '../../common/QueryState';
import { SkeletonList } from '../../common/Skeleton';
import type { TrainingLog } from '../../progress/training-log';
import { getFirstName } from '../coach-text';

interface ClientTrainingStateProps {
  client: Client;
  /** Insets the skeleton, for a screen without a page margin. */
  isFullWidth?: boolean;
  children: (log: TrainingLog, training: ClientTraining) => ReactNode;
}

/** Loads a client's history and renders it as a `TrainingLog`, in the coach's unit, or else its empty or failed state. */
export function ClientTrainingState({ client, isFullWidth = false, children }: ClientTrainingStateProps) {
  const { id: clientId, today } = client;
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { unit } = useWeightFormat();
  const query = useClientTrainingQuery(clientId);
  const { data } = query;
  const log = useMemo((): TrainingLog | undefined => {
    if (!data?.summaries.length) return undefined;
    const lookupExercise = (id: string) =>
      getCatalogExercise(id) ?? data.customExercises.find((exercise) => exercise.id === id);
    return {
      history: updateRecordHistory(EMPTY_RECORD_HISTORY, data.summaries),
      display: { today, unit, lookupExercise },
      onSelectSession: (sessionId) => navigation.push('ClientSession', { clientId, sessionId }),
      onSelectExercise: (exerciseId) => navigation.push('ClientExercise', { clientId, exerciseId }),
    };
  }, [data, today, unit, navigation, clientId]);

  const skeleton = (
    <View style={isFullWidth && styles.inset}>
      <SkeletonList />
    </View>
  );
  return (
    <QueryState query={query} skeleton={skeleton}>
      {(training) =>
        log ? (
          children(log, training)
        ) : (
          <EmptyState
            icon={Dumbbell}
            title={t('coach.clients.noWorkouts')}
            message={t('coach.client.noWorkoutsMessage', { name: getFirstName(client) })}
          />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.lg } });
