import { countSets, type WorkoutDraft } from '@ironweek/core/workout/draft';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsBefore } from '../../../hooks/use-clock';
import { spacing } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { useScreenInsets } from '../../common/screen-insets';
import { useDraftSelector, type Logger } from '../logger/logger';
import { RecordNotice } from './RecordNotice';
import { RestTimer } from './RestTimer';

interface WorkoutDockProps {
  logger: Logger;
  onFinish: () => void;
}

const DockContent = memo(function DockContent({ logger, draft, onFinish }: WorkoutDockProps & { draft: WorkoutDraft }) {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const isResting = useIsBefore(draft.rest?.endsAtMs);
  const { doneCount, totalCount } = countSets(draft.exercises);
  const isComplete = totalCount > 0 && doneCount === totalCount;
  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, spacing.lg) }]}>
      <RecordNotice logger={logger} draft={draft} />
      {isResting && draft.rest && <RestTimer logger={logger} draft={draft} rest={draft.rest} />}
      {!isResting && isComplete && <Button icon={Flag} label={t('workout.finish.allDone')} onPress={onFinish} />}
    </View>
  );
});

/** Floats over the exercises, so that nothing in it moves a row. It renders after the ticked row is painted. */
export function WorkoutDock(props: WorkoutDockProps) {
  const draft = useDeferredValue(useDraftSelector(props.logger, (current) => current));
  return draft && <DockContent {...props} draft={draft} />;
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: spacing.lg, right: spacing.lg, gap: spacing.md, pointerEvents: 'box-none' },
});
