import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FadeInView } from '../../components/common/FadeInView';
import { Screen } from '../../components/common/Screen';
import { StepHeading } from '../../components/common/StepHeading';
import type { OnboardingQuestion } from '../../store/onboarding-progress';
import { spacing } from '../../theme/tokens';
import { SetupHeader } from './SetupHeader';

interface QuestionStepProps {
  question: OnboardingQuestion;
  footer?: ReactNode;
  children: ReactNode;
}

export function QuestionStep({ question, footer, children }: QuestionStepProps) {
  const { t } = useTranslation();
  return (
    <Screen key={question} header={<SetupHeader />} footer={footer}>
      <FadeInView style={styles.content}>
        <StepHeading title={t(`onboarding.${question}.title`)} subtitle={t(`onboarding.${question}.subtitle`)} />
        {children}
      </FadeInView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
