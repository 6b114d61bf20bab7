import type { ExerciseAttributes } from '@ironweek/core/exercises/schemas';
import type { Tempo } from './phase-timeline';

/** An exercise as it is written in `definitions/`. A variant spreads its family's definition and overrides fields. */
export interface ExerciseDefinition extends Required<ExerciseAttributes> {
  /** Other names that denote this exercise and no other. */
  aliases: string[];
  isCompound: boolean;
  tempo: Tempo;
  /** One-word phase label to cue, with one entry per phase of `tempo`, in playback order. */
  cues: Record<string, string>;
  setupSteps: string[];
  /** Mistake description to correction, most important first. */
  mistakes: Record<string, string>;
}

export interface ExercisePhase {
  label: string;
  cue: string;
}

export interface ExerciseMistake {
  description: string;
  correction: string;
}

export interface CatalogExercise extends Omit<ExerciseDefinition, 'cues' | 'mistakes'> {
  /** 0 is the most-logged exercise. */
  popularityRank: number;
  /** Parallel to `PHASE_FRAME_COUNTS[tempo]`. */
  phases: ExercisePhase[];
  mistakes: ExerciseMistake[];
}
