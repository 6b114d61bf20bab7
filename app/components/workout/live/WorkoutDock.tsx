import { countSets, type WorkoutDraft } from '@ironweek/core/workout/draft';
import Flag from '@lucide/icons/icons/flag';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useIsBefore } from '../../../hooks/use-clock';
import { spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/use-theme';
import { Button } from '../../common/Button';
import { useScreenInsets } from '../../common/screen-insets';
import { useDraftSelector, type Logger } from '../logger/logger';
import { RecordNotice } from './RecordNotice';
import { RestTimer } from './RestTimer';

interface WorkoutDockProps {
  logger: Logger;
  onFinish: () => void;
}

/** Fades the exercises into the page behind the dock. */
const Scrim = memo(function Scrim() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="dock-scrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={0.25} stopColor={colors.page} stopOpacity={0.94} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dock-scrim)" />
      </Svg>
    </View>
  );
});

const DockContent = memo(function DockContent({ logger, draft, onFinish }: WorkoutDockProps & { draft: WorkoutDraft }) {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const isResting = useIsBefore(draft.rest?.endsAtMs);
  const { doneCount, totalCount } = countSets(draft.exercises);
  const isComplete = totalCount > 0 && doneCount === totalCount;
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      {(isResting || isComplete) && <Scrim />}
      <RecordNotice logger={logger} draft={draft} />
      {isResting && draft.rest && <RestTimer logger={logger} draft={draft} rest={draft.rest} />}
      {!isResting && isComplete && <Button icon={Flag} label={t('workout.finish.allDone')} onPress={onFinish} />}
    </View>
  );
});

/** Floats over the exercises, so that nothing in it moves a row. It renders after the screen or the ticked row is painted. */
export function WorkoutDock(props: WorkoutDockProps) {
  const draft = useDeferredValue(useDraftSelector(props.logger, (current) => current) ?? null, null);
  return draft && <DockContent {...props} draft={draft} />;
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: 'none' },
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
