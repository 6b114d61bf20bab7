import type { AssignedRoutine, Client } from '@ironweek/core/coach/clients';
import { findRoutineInjuryWarning } from '@ironweek/core/planner/plan-warnings';
import { sortRoutines } from '@ironweek/core/routines/routine-name';
import type { Routine } from '@ironweek/core/routines/schemas';
import { partition } from 'es-toolkit/array';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExerciseLookup } from '../../../hooks/use-exercise-lookup';
import { formatRelativeTime } from '../../../locales/date-formats';
import { useClientInjuriesQuery } from '../../../services/api/coach-client-data';
import { useEntities } from '../../../store/entities';
import { Banner } from '../../common/Banner';
import { EmptyState } from '../../common/EmptyState';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { Text } from '../../common/Text';
import { InjuryWarning } from '../../injuries/InjuryWarning';
import { formatRoutineTotals } from '../../routines/routine-text';
import { RoutineThumbnail } from '../../routines/RoutineThumbnail';
import { getFirstName } from '../coach-text';
import { AssignmentSheet } from './AssignmentSheet';

interface AssignableRoutinesProps {
  client: Client;
  assignments: readonly AssignedRoutine[];
}

function AssignmentStatus({ routine, assignment }: { routine: Routine; assignment?: AssignedRoutine }) {
  const { t } = useTranslation();
  if (!assignment) return null;
  const isEdited = routine.updatedAt > assignment.routineUpdatedAt;
  return (
    <Text variant="caption" weight="medium" color={isEdited ? 'accent' : 'success'}>
      {isEdited
        ? t('coach.assignment.edited')
        : t('coach.assignment.assignedAt', { time: formatRelativeTime(assignment.assignedAt) })}
    </Text>
  );
}

/** The coach's own routines, those already assigned to `client` first. */
export function AssignableRoutines({ client, assignments }: AssignableRoutinesProps) {
  const { t } = useTranslation();
  const routines = sortRoutines(useEntities('routine'));
  const lookupExercise = useExerciseLookup();
  const injuriesQuery = useClientInjuriesQuery(client);
  const injuries = injuriesQuery.data ?? [];
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedRoutine = routines.find(({ id }) => id === selectedId);
  const findAssignment = ({ id }: Routine) => assignments.find(({ routineId }) => routineId === id);
  const [assignedRoutines, otherRoutines] = partition(routines, (routine) => findAssignment(routine) !== undefined);

  if (routines.length === 0) {
    return (
      <EmptyState
        icon={ClipboardList}
        title={t('coach.assignment.emptyTitle')}
        message={t('coach.assignment.emptyMessage')}
      />
    );
  }

  const renderRow = (routine: Routine) => (
    <ListRow
      key={routine.id}
      leading={<RoutineThumbnail items={routine.items} />}
      title={routine.name}
      subtitle={
        <>
          <Text variant="caption" color="textSecondary">
            {formatRoutineTotals(routine.items)}
          </Text>
          <AssignmentStatus routine={routine} assignment={findAssignment(routine)} />
          <InjuryWarning warning={findRoutineInjuryWarning(routine.items, injuries, lookupExercise)} />
        </>
      }
      onPress={() => setSelectedId(routine.id)}
    />
  );
  return (
    <>
      {injuriesQuery.isLoadingError && (
        <Banner
          tone="warning"
          title={t('coach.assignment.injuriesFailed')}
          action={{ label: t('common.retry'), onPress: () => void injuriesQuery.refetch() }}
        />
      )}
      {assignedRoutines.length > 0 && (
        <ListGroup title={t('coach.assignment.assignedGroup', { name: getFirstName(client) })}>
          {assignedRoutines.map(renderRow)}
        </ListGroup>
      )}
      {otherRoutines.length > 0 && (
        <ListGroup title={t('coach.assignment.ownGroup')}>{otherRoutines.map(renderRow)}</ListGroup>
      )}
      {selectedRoutine && (
        <AssignmentSheet
          client={client}
          routine={selectedRoutine}
          isAssigned={assignedRoutines.includes(selectedRoutine)}
          injuries={injuries}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
