import { z } from 'zod';
import { exerciseAttributesSchema } from './schemas';
import { muscleSchema } from './taxonomy';

/** A catalog exercise as the API returns it. */
export const exerciseResponseSchema = exerciseAttributesSchema.extend({
  aliases: z.array(z.string()),
  muscleGroups: z.array(muscleSchema).describe('The primary muscles, then the secondary ones'),
  animationUrl: z.string().describe('A Lottie JSON file, relative to the API origin'),
  cues: z.array(z.string()).describe('One cue per phase of the animation, in playback order'),
  setupSteps: z.array(z.string()),
  mistakes: z.array(z.object({ description: z.string(), correction: z.string() })),
});
export type ExerciseResponse = z.infer<typeof exerciseResponseSchema>;
