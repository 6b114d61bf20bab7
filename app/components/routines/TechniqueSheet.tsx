import { Sheet } from '../common/Sheet';
import { getExerciseName } from '../exercises/exercise-name';
import { ExerciseDemonstration } from '../exercises/ExerciseDemonstration';

/** The animation and cues of an exercise. It is open while mounted. */
export function TechniqueSheet({ exerciseId, onClose }: { exerciseId: string; onClose: () => void }) {
  return (
    <Sheet isOpen title={getExerciseName({ exerciseId })} onClose={onClose}>
      <ExerciseDemonstration exerciseId={exerciseId} />
    </Sheet>
  );
}
