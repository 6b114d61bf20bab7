import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { ExerciseLookup } from '@ironweek/core/exercises/schemas';
import type { RecordHistory } from '@ironweek/core/records/record-history';
import type { WeightUnit } from '@ironweek/core/units/weight';

/** What the progress components need to present any lifter's data. They read no store themselves. */
export interface DisplayOptions {
  today: LocalDate;
  unit: WeightUnit;
  lookupExercise: ExerciseLookup;
}

/** One lifter's history, with the handlers of the links in it. */
export interface TrainingLog {
  history: RecordHistory;
  display: DisplayOptions;
  onSelectSession: (sessionId: string) => void;
  onSelectExercise: (exerciseId: string) => void;
}
