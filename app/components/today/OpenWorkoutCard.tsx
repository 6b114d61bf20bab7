import { countSets } from '@ironweek/core/workout/draft';
import { useNavigation } from '@react-navigation/native';
import Play from '@lucide/icons/icons/play';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { formatRelativeDate } from '../../locales/date-formats';
import { useToday } from '../../store/today';
import { clearWorkoutDraft, useWorkoutDraft } from '../../store/workout-draft';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { confirmWorkoutDiscard } from '../workout/live/confirm-discard';
import { HeroCard } from './HeroCard';

export function OpenWorkoutCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {
    name,
    date = today,
    doneCount,
    totalCount,
  } = useWorkoutDraft(
    useShallow((draft) => ({ name: draft?.name, date: draft?.date, ...countSets(draft?.exercises ?? []) })),
  );
  const progressText = t('today.open.progress', { doneCount, count: totalCount });
  const isLeftOpen = date < today;
  const overline = isLeftOpen
    ? t('today.open.since', { date: formatRelativeDate(date, today, 'withWeekday') })
    : t('today.open.overline');

  async function discardWorkout() {
    if (await confirmWorkoutDiscard()) clearWorkoutDraft();
  }

  return (
    <HeroCard overline={overline} title={name || t('workout.defaultName')} subtitle={progressText}>
      {totalCount > 0 && <ProgressBar label={progressText} progress={doneCount / totalCount} />}
      <Button
        icon={Play}
        isIconFilled
        label={t('today.open.resume')}
        onPress={() => navigation.navigate('ActiveWorkout')}
      />
      {isLeftOpen && (
        <Button variant="secondary" size="medium" label={t('workout.discard.action')} onPress={discardWorkout} />
      )}
    </HeroCard>
  );
}
