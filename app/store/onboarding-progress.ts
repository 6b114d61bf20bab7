import { z } from 'zod';
import { createPersistedStore } from './persisted-store';

export const ONBOARDING_QUESTIONS = ['goal', 'level', 'equipment', 'days'] as const;
export type OnboardingQuestion = (typeof ONBOARDING_QUESTIONS)[number];

/** The questions, then the first plan. */
export const ONBOARDING_STEP_COUNT = ONBOARDING_QUESTIONS.length + 1;

/** The position in the profile questions. Each answer is saved to the profile as it is given. */
export const useOnboardingProgress = createPersistedStore({
  name: 'onboarding',
  scope: 'account',
  schema: z.object({
    stepIndex: z
      .int()
      .min(0)
      .max(ONBOARDING_STEP_COUNT - 1),
    answeredCount: z.int().min(0),
  }),
  initialState: { stepIndex: 0, answeredCount: 0 },
});

export function showOnboardingStep(stepIndex: number): void {
  useOnboardingProgress.setState({ stepIndex });
}

export function markStepAnswered(stepIndex: number): void {
  useOnboardingProgress.setState(({ answeredCount }) => ({ answeredCount: Math.max(answeredCount, stepIndex + 1) }));
}
