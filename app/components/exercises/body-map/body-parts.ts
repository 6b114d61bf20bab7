import type { BodyArea, Muscle } from '@ironweek/core/exercises/taxonomy';
import type { Slug } from 'react-native-body-highlighter';

export const BODY_SIDES = ['front', 'back'] as const;
export type BodySide = (typeof BODY_SIDES)[number];

/** What one shape of the drawing stands for. */
export interface BodyPart {
  muscles: readonly Muscle[];
  bodyArea?: BodyArea;
}

const FRONT_PARTS: Record<Slug, BodyPart> = {
  abs: { muscles: ['abdominals'], bodyArea: 'abdomen' },
  adductors: { muscles: ['adductors'], bodyArea: 'groin' },
  ankles: { muscles: [], bodyArea: 'ankle' },
  biceps: { muscles: ['biceps'], bodyArea: 'elbow' },
  calves: { muscles: ['calves'], bodyArea: 'calf' },
  chest: { muscles: ['chest'], bodyArea: 'chest' },
  deltoids: { muscles: ['front_deltoids', 'side_deltoids'], bodyArea: 'shoulder' },
  feet: { muscles: [], bodyArea: 'ankle' },
  forearm: { muscles: ['forearms'], bodyArea: 'wrist' },
  gluteal: { muscles: ['glutes', 'abductors'], bodyArea: 'hip' },
  hair: { muscles: [] },
  hamstring: { muscles: ['hamstrings'], bodyArea: 'hamstring' },
  hands: { muscles: [], bodyArea: 'wrist' },
  head: { muscles: [] },
  knees: { muscles: [], bodyArea: 'knee' },
  'lower-back': { muscles: ['lower_back'], bodyArea: 'lower_back' },
  neck: { muscles: [], bodyArea: 'neck' },
  obliques: { muscles: ['obliques'], bodyArea: 'abdomen' },
  quadriceps: { muscles: ['quadriceps'] },
  tibialis: { muscles: [], bodyArea: 'calf' },
  trapezius: { muscles: ['trapezius'], bodyArea: 'neck' },
  triceps: { muscles: ['triceps'], bodyArea: 'elbow' },
  'upper-back': { muscles: ['lats', 'upper_back'], bodyArea: 'upper_back' },
};

export const BODY_PARTS: Record<BodySide, Record<Slug, BodyPart>> = {
  front: FRONT_PARTS,
  back: {
    ...FRONT_PARTS,
    deltoids: { muscles: ['rear_deltoids'], bodyArea: 'shoulder' },
    trapezius: { muscles: ['trapezius'], bodyArea: 'upper_back' },
  },
};

export const BODY_PART_SLUGS = Object.keys(FRONT_PARTS) as Slug[];
