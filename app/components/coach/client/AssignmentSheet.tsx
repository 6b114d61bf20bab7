import type { Client } from '@ironweek/core/coach/clients';
import type { InjuryState } from '@ironweek/core/injuries/injury-warning';
import { findRoutineInjuryWarning } from '@ironweek/core/planner/plan-warnings';
import type { Routine } from '@ironweek/core/routines/schemas';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useExerciseLookup } from '../../../hooks/use-exercise-lookup';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { assignRoutine } from '../../../services/api/coach-client-data';
import { getErrorMessage } from '../../../services/api/error-message';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { ListGroup } from '../../common/ListGroup';
import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { showToast } from '../../common/toast';
import { formatRoutineTotals } from '../../routines/routine-text';
import { RoutineItemRow } from '../../routines/RoutineItemRow';
import { getFirstName } from '../coach-text';

interface AssignmentSheetProps {
  client: Client;
  routine: Routine;
  isAssigned: boolean;
  /** Empty unless the client shares injuries. */
  injuries: readonly InjuryState[];
  onClose: () => void;
}

/** Previews one of the coach's routines and assigns it. It is open while mounted. */
export function AssignmentSheet({ client, routine, isAssigned, injuries, onClose }: AssignmentSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unit } = useWeightFormat();
  const lookupExercise = useExerciseLookup();
  const name = getFirstName(client);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => assignRoutine(client.id, routine),
    onSuccess() {
      showToast({ message: t('coach.assignment.assigned', { routine: routine.name, name }), tone: 'success' });
      onClose();
    },
  });

  function openEditor() {
    onClose();
    navigation.navigate('RoutineEditor', { routineId: routine.id });
  }

  const footer = (
    <>
      {error && <Banner tone="error" title={getErrorMessage(error)} />}
      <Button
        label={isAssigned ? t('coach.assignment.update') : t('coach.assignment.assign', { name })}
        isLoading={isPending}
        onPress={() => mutate()}
      />
      <Button variant="secondary" label={t('routines.edit')} onPress={openEditor} />
    </>
  );
  return (
    <Sheet isOpen title={routine.name} subtitle={formatRoutineTotals(routine.items)} footer={footer} onClose={onClose}>
      <Text color="textSecondary">
        {t(isAssigned ? 'coach.assignment.updateNote' : 'coach.assignment.copyNote', { name })}
      </Text>
      <ListGroup>
        {routine.items.map((item, index) => (
          <RoutineItemRow
            key={index}
            item={item}
            unit={unit}
            warning={findRoutineInjuryWarning([item], injuries, lookupExercise)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
