import type { ProfileUpdate } from '@ironweek/core/accounts/user';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { delay } from 'es-toolkit/promise';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '../../components/common/IconButton';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { Row } from '../../components/common/Stack';
import { showErrorToast } from '../../components/common/toast';
import { GoalPicker } from '../../components/onboarding/GoalPicker';
import { LevelPicker } from '../../components/onboarding/LevelPicker';
import { StepHeading } from '../../components/onboarding/StepHeading';
import { TrainingDaysPicker } from '../../components/onboarding/TrainingDaysPicker';
import { useAndroidBackButton } from '../../hooks/use-android-back-button';
import { getErrorMessage } from '../../services/api/error-message';
import { completeOnboarding, updateProfile, useUser } from '../../store/account';
import {
  markStepAnswered,
  ONBOARDING_STEPS,
  showOnboardingStep,
  useOnboardingProgress,
} from '../../store/onboarding-progress';
import { durationsMs, sizes, spacing } from '../../theme/tokens';
import { EquipmentStep } from './EquipmentStep';

const ENTER_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: spacing.sm }] } },
  animationDuration: durationsMs.normal,
} satisfies CSSAnimationProperties;

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const isMotionReduced = useReducedMotion();
  const isSavingRef = useRef(false);
  const { stepIndex, answeredCount } = useOnboardingProgress();
  const step = ONBOARDING_STEPS[stepIndex] ?? 'goal';
  const stepCount = ONBOARDING_STEPS.length;
  // The profile holds the server's defaults until a step is answered.
  const answers = stepIndex < answeredCount ? user : null;

  const showPreviousStep = () => showOnboardingStep(stepIndex - 1);
  useAndroidBackButton(stepIndex > 0, showPreviousStep);

  async function saveAnswer(answer: ProfileUpdate) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await updateProfile(answer);
      markStepAnswered(stepIndex);
      // Shows the selection, and keeps a double tap from answering the next step.
      await delay(durationsMs.normal);
      if (stepIndex + 1 < stepCount) showOnboardingStep(stepIndex + 1);
      else await completeOnboarding();
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
    isSavingRef.current = false;
  }

  const header = (
    <Row gap="sm" style={styles.header}>
      <View style={styles.headerSide}>
        {stepIndex > 0 && (
          <IconButton
            icon={ChevronLeft}
            iconSize={24}
            color="textPrimary"
            label={t('common.back')}
            onPress={showPreviousStep}
          />
        )}
      </View>
      <ProgressBar
        label={t('onboarding.progress', { step: stepIndex + 1, total: stepCount })}
        progress={(stepIndex + 1) / stepCount}
        segmentCount={stepCount}
        height={4}
        style={styles.progress}
      />
      <View style={styles.headerSide} />
    </Row>
  );

  return (
    <Screen key={step} header={header}>
      <Animated.View style={[styles.step, !isMotionReduced && ENTER_ANIMATION]}>
        <StepHeading title={t(`onboarding.${step}.title`)} subtitle={t(`onboarding.${step}.subtitle`)} />
        {step === 'goal' && <GoalPicker value={answers && answers.goal} onChange={(goal) => saveAnswer({ goal })} />}
        {step === 'level' && (
          <LevelPicker value={answers && answers.level} onChange={(level) => saveAnswer({ level })} />
        )}
        {step === 'equipment' && <EquipmentStep answers={answers} onAnswer={saveAnswer} />}
        {step === 'days' && (
          <TrainingDaysPicker
            value={answers && answers.trainingDaysPerWeek}
            onChange={(trainingDaysPerWeek) => saveAnswer({ trainingDaysPerWeek })}
          />
        )}
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { height: sizes.header, paddingHorizontal: spacing.sm },
  headerSide: { width: sizes.touchTarget },
  progress: { flex: 1 },
  step: { flexGrow: 1, gap: spacing.md },
});
