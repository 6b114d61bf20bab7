import { countSets } from '@ironweek/core/workout/draft';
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
  const { name, doneCount, totalCount } = useWorkoutDraft(
    useShallow((draft) => ({ name: draft?.name, ...countSets(draft?.exercises ?? []) })),
  );
  const progressText = t('today.open.progress', { doneCount, count: totalCount });
  return (
    <HeroCard overline={t('today.open.overline')} title={name || t('workout.defaultName')} subtitle={progressText}>
      {totalCount > 0 && <ProgressBar label={progressText} progress={doneCount / totalCount} />}
      <Button
        icon={Play}
        isIconFilled
        label={t('today.open.resume')}
        onPress={() => navigation.navigate('ActiveWorkout')}
      />
    </HeroCard>
  );
}
