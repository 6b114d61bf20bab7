import { reviewDraft } from '@ironweek/core/workout/finish';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useWorkoutDraft } from '../../store/workout-draft';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { HeroCard } from './HeroCard';

export function OpenWorkoutCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, doneCount, untickedCount } = useWorkoutDraft(
    useShallow((draft) => {
      const review = draft && reviewDraft(draft);
      return { name: draft?.name, doneCount: review?.doneCount ?? 0, untickedCount: review?.untickedCount ?? 0 };
    }),
  );
  const setCount = doneCount + untickedCount;
  const progressText = t('today.open.progress', { doneCount, count: setCount });
  return (
    <HeroCard overline={t('today.open.overline')} title={name || t('workout.defaultName')} subtitle={progressText}>
      {setCount > 0 && <ProgressBar label={progressText} progress={doneCount / setCount} />}
      <Button
        icon={Play}
        isIconFilled
        label={t('today.open.resume')}
        onPress={() => navigation.navigate('ActiveWorkout')}
      />
    </HeroCard>
  );
}
