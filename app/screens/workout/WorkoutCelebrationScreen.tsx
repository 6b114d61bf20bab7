import { useIsFocused } from '@react-navigation/native';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Share from '@lucide/icons/icons/share';
import UsersRound from '@lucide/icons/icons/users-round';
import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { FadeInView } from '../../components/common/FadeInView';
import { playHaptic } from '../../components/common/haptics';
import { ImageShareSheet } from '../../components/common/ImageShareSheet';
import { Screen } from '../../components/common/Screen';
import { Row } from '../../components/common/Stack';
import { DaySwapOffer } from '../../components/planner/DaySwapOffer';
import { CelebrationHero } from '../../components/workout/celebration/CelebrationHero';
import { ExerciseSummaryList } from '../../components/workout/celebration/ExerciseSummaryList';
import { MilestoneTiles } from '../../components/workout/celebration/MilestoneTiles';
import { OtherRecords } from '../../components/workout/celebration/OtherRecords';
import { RoutineUpdateSheet } from '../../components/workout/celebration/RoutineUpdateSheet';
import { useAndroidBackButton } from '../../hooks/use-android-back-button';
import { useIsBefore } from '../../hooks/use-clock';
import type { ScreenProps } from '../../navigation/param-lists';
import { getEntity } from '../../store/entities';
import { clearDraftIfSaved } from '../../store/finish-workout';
import { spacing } from '../../theme/tokens';

/** Until it has passed, the footer ignores taps: a repeated tap on the logger's Finish button would land on it. */
const ENTRANCE_DURATION_MS = 600;

/** It plays once: `result` exists only in this route's params, and navigation state is not persisted. */
export function WorkoutCelebrationScreen({ navigation, route }: ScreenProps<'WorkoutCelebration'>) {
  const { result } = route.params;
  const { summary, routineUpdate } = result;
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'share' | 'routineUpdate' | null>(null);
  const matchesRoutine = !routineUpdate && getEntity('routine', summary.routineId) !== undefined;
  const [enteredAtMs] = useState(() => Date.now() + ENTRANCE_DURATION_MS);
  const isEntering = useIsBefore(enteredAtMs);
  // The lists and the footer mount after the hero is painted.
  const showsDetails = useDeferredValue(true, false);
  useEffect(() => playHaptic('success'), []);
  useEffect(() => {
    if (!isEntering) clearDraftIfSaved();
  }, [isEntering]);

  // The finished logger is still below this screen.
  function closeCelebration() {
    clearDraftIfSaved();
    navigation.popToTop();
  }
  const handleDone = routineUpdate ? () => setSheet('routineUpdate') : closeCelebration;
  useAndroidBackButton(useIsFocused() && sheet === null, handleDone);

  const footer = (
    <Row wrap gap="sm" style={isEntering && styles.inert}>
      <Button
        variant="secondary"
        icon={UsersRound}
        label={t('community.feed.post')}
        aria-label={t('community.composer.postWorkout')}
        onPress={() => navigation.navigate('PostComposer', { sessionId: summary.id })}
        style={styles.action}
      />
      <Button
        variant="secondary"
        icon={Share}
        label={t('common.share')}
        onPress={() => setSheet('share')}
        style={styles.action}
      />
      <Button label={t('common.done')} onPress={handleDone} style={styles.action} />
    </Row>
  );
  return (
    <Screen layout="fixed" footer={showsDetails && <FadeInView>{footer}</FadeInView>}>
      <ScrollView contentContainerStyle={styles.content}>
        <CelebrationHero result={result} isAnimated />
        {showsDetails && (
          <FadeInView style={styles.details}>
            <DaySwapOffer session={summary} />
            <OtherRecords records={result.records.slice(1)} />
            <MilestoneTiles result={result} />
            <ExerciseSummaryList exercises={summary.exercises} />
            {!matchesRoutine && (
              <Button
                variant="secondary"
                size="medium"
                icon={ClipboardList}
                label={t('workout.celebration.saveAsRoutine')}
                onPress={() => navigation.navigate('RoutineEditor', { sourceSessionId: summary.id })}
              />
            )}
          </FadeInView>
        )}
      </ScrollView>
      {sheet === 'routineUpdate' && routineUpdate && (
        <RoutineUpdateSheet update={routineUpdate} onClose={() => setSheet(null)} onAnswered={closeCelebration} />
      )}
      {sheet === 'share' && (
        <ImageShareSheet title={t('workout.celebration.shareTitle')} date={summary.date} onClose={() => setSheet(null)}>
          <CelebrationHero result={result} isAnimated={false} />
        </ImageShareSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  details: { gap: spacing.md },
  inert: { pointerEvents: 'none' },
});
