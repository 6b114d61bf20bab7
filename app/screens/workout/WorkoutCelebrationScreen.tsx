import Share from 'lucide-react-native/icons/share';
import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Row } from '../../components/common/Stack';
import { CelebrationHero } from '../../components/workout/celebration/CelebrationHero';
import { ExerciseSummaryList } from '../../components/workout/celebration/ExerciseSummaryList';
import { MilestoneTiles } from '../../components/workout/celebration/MilestoneTiles';
import { OtherRecords } from '../../components/workout/celebration/OtherRecords';
import { ShareImageSheet } from '../../components/workout/celebration/ShareImageSheet';
import { playHaptic } from '../../components/workout/haptics';
import type { ScreenProps } from '../../navigation/param-lists';

/** It plays once: `result` exists only in this route's params, and navigation state is not persisted. */
export function WorkoutCelebrationScreen({ navigation, route }: ScreenProps<'WorkoutCelebration'>) {
  const { result } = route.params;
  const { summary } = result;
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  // The lists mount after the hero is painted.
  const showsDetails = useDeferredValue(true, false);
  useEffect(() => playHaptic('success'), []);

  const footer = (
    <Row gap="md">
      <Button
        variant="secondary"
        icon={Share}
        label={t('common.share')}
        onPress={() => setIsSharing(true)}
        style={{ flex: 1 }}
      />
      <Button label={t('common.done')} onPress={() => navigation.popToTop()} style={{ flex: 1 }} />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <CelebrationHero result={result} isAnimated />
      {showsDetails && (
        <>
          <OtherRecords records={result.records.slice(1)} />
          <MilestoneTiles result={result} />
          <ExerciseSummaryList exercises={summary.exercises} />
        </>
      )}
      {isSharing && <ShareImageSheet result={result} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}
