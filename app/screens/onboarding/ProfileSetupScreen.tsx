import type { ProfileUpdate } from '@ironweek/core/accounts/user';
import { delay } from 'es-toolkit/promise';
import { useRef } from 'react';
import { showFailureToast } from '../../components/common/failure-toast';
import { GoalPicker } from '../../components/onboarding/GoalPicker';
import { LevelPicker } from '../../components/onboarding/LevelPicker';
import { TrainingDaysPicker } from '../../components/onboarding/TrainingDaysPicker';
import { completeOnboarding, updateProfile, useUser } from '../../store/account';
import {
  markStepAnswered,
  ONBOARDING_QUESTIONS,
  showOnboardingStep,
  useOnboardingProgress,
} from '../../store/onboarding-progress';
import { durationsMs } from '../../theme/tokens';
import { FirstPlanStep } from '../planner/FirstPlanStep';
import { EquipmentStep } from './EquipmentStep';
import { QuestionStep } from './QuestionStep';
import { SetupHeader } from './SetupHeader';

export function ProfileSetupScreen() {
  const user = useUser();
  const isSavingRef = useRef(false);
  const { stepIndex, answeredCount } = useOnboardingProgress();
  const question = ONBOARDING_QUESTIONS[stepIndex];
  // The profile holds the server's defaults until a question is answered.
  const answers = stepIndex < answeredCount ? user : null;

  async function saveAnswer(answer: ProfileUpdate) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await updateProfile(answer);
      markStepAnswered(stepIndex);
      // Shows the selection, and keeps a double tap from answering the next question.
      await delay(durationsMs.slow);
      showOnboardingStep(stepIndex + 1);
    } catch (error) {
      showFailureToast(error);
    }
    isSavingRef.current = false;
  }

  if (!question)
    return <FirstPlanStep header={<SetupHeader />} onDone={() => completeOnboarding().catch(showFailureToast)} />;
  if (question === 'equipment') return <EquipmentStep answers={answers} onAnswer={saveAnswer} />;
  return (
    <QuestionStep question={question}>
      {question === 'goal' && <GoalPicker value={answers && answers.goal} onChange={(goal) => saveAnswer({ goal })} />}
      {question === 'level' && (
        <LevelPicker value={answers && answers.level} onChange={(level) => saveAnswer({ level })} />
      )}
      {question === 'days' && (
        <TrainingDaysPicker
          value={answers && answers.trainingDaysPerWeek}
          onChange={(trainingDaysPerWeek) => saveAnswer({ trainingDaysPerWeek })}
        />
      )}
    </QuestionStep>
  );
}
