import { z } from 'zod';

export const muscleSchema = z.enum([
  'chest',
  'front_deltoids',
  'side_deltoids',
  'rear_deltoids',
  'biceps',
  'triceps',
  'forearms',
  'lats',
  'upper_back',
  'trapezius',
  'lower_back',
  'abdominals',
  'obliques',
  'glutes',
  'quadriceps',
  'hamstrings',
  'adductors',
  'abductors',
  'calves',
]);
export type Muscle = z.infer<typeof muscleSchema>;

export const muscleRegionSchema = z.enum(['chest', 'back', 'shoulders', 'arms', 'core', 'legs']);
export type MuscleRegion = z.infer<typeof muscleRegionSchema>;

export const REGION_BY_MUSCLE: Record<Muscle, MuscleRegion> = {
  chest: 'chest',
  front_deltoids: 'shoulders',
  side_deltoids: 'shoulders',
  rear_deltoids: 'shoulders',
  biceps: 'arms',
  triceps: 'arms',
  forearms: 'arms',
  lats: 'back',
  upper_back: 'back',
  trapezius: 'back',
  lower_back: 'back',
  abdominals: 'core',
  obliques: 'core',
  glutes: 'legs',
  quadriceps: 'legs',
  hamstrings: 'legs',
  adductors: 'legs',
  abductors: 'legs',
  calves: 'legs',
};

/** An empty equipment list means bodyweight only. */
export const equipmentSchema = z.enum([
  'barbell',
  'dumbbell',
  'kettlebell',
  'cable',
  'machine',
  'smith_machine',
  'ez_bar',
  'trap_bar',
  'weight_plate',
  'band',
  'bench',
  'squat_rack',
  'pull_up_bar',
  'dip_bars',
  'box',
  'ab_wheel',
  'jump_rope',
  'cardio_machine',
]);
export type Equipment = z.infer<typeof equipmentSchema>;

export const bodyAreaSchema = z.enum([
  'neck',
  'shoulder',
  'chest',
  'upper_back',
  'lower_back',
  'abdomen',
  'elbow',
  'wrist',
  'hip',
  'groin',
  'hamstring',
  'knee',
  'calf',
  'ankle',
]);
export type BodyArea = z.infer<typeof bodyAreaSchema>;

/** Determines what a set's `weightKg` means and which record kinds apply. */
export const loadTypeSchema = z.enum(['external', 'bodyweight', 'assisted', 'duration', 'distance']);
export type LoadType = z.infer<typeof loadTypeSchema>;

export const movementPatternSchema = z.enum([
  'squat',
  'hinge',
  'lunge',
  'hip_extension',
  'horizontal_push',
  'incline_push',
  'vertical_push',
  'dip',
  'horizontal_pull',
  'vertical_pull',
  'chest_fly',
  'pullover',
  'shoulder_raise',
  'rear_deltoid_pull',
  'shoulder_rotation',
  'shrug',
  'elbow_flexion',
  'elbow_extension',
  'wrist_curl',
  'knee_extension',
  'knee_flexion',
  'hip_abduction',
  'hip_adduction',
  'calf_raise',
  'back_extension',
  'trunk_flexion',
  'leg_raise',
  'trunk_rotation',
  'trunk_stability',
  'carry',
  'power',
  'cardio',
]);
export type MovementPattern = z.infer<typeof movementPatternSchema>;

/** A user's training experience, and an exercise's difficulty. */
export const levelSchema = z.enum(['beginner', 'intermediate', 'advanced']);
export type Level = z.infer<typeof levelSchema>;
