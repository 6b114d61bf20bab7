import ChevronLeft from '@lucide/icons/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Row } from '../../components/common/Stack';
import { useAndroidBackButton } from '../../hooks/use-android-back-button';
import { ONBOARDING_STEP_COUNT, showOnboardingStep, useOnboardingProgress } from '../../store/onboarding-progress';
import { sizes, spacing } from '../../theme/tokens';

export function SetupHeader() {
  const { t } = useTranslation();
  const stepIndex = useOnboardingProgress((state) => state.stepIndex);
  const showPreviousStep = () => showOnboardingStep(stepIndex - 1);
  useAndroidBackButton(stepIndex > 0, showPreviousStep);
  return (
    <Row gap="sm" style={styles.header}>
      <View style={styles.side}>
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
        label={t('onboarding.progress', { step: stepIndex + 1, total: ONBOARDING_STEP_COUNT })}
        progress={(stepIndex + 1) / ONBOARDING_STEP_COUNT}
        segmentCount={ONBOARDING_STEP_COUNT}
        height={4}
        style={styles.progress}
      />
      <View style={styles.side} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { height: sizes.header, paddingHorizontal: spacing.sm },
  side: { width: sizes.touchTarget },
  progress: { flex: 1 },
});
