import { countSets, type WorkoutDraft } from '@ironweek/core/workout/draft';
import { useNavigation } from '@react-navigation/native';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import Timer from '@lucide/icons/icons/timer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useElapsedSec, useRemainingSec } from '../../hooks/use-clock';
import { formatTimer } from '../../locales/duration-formats';
import { useWorkoutDraft } from '../../store/workout-draft';
import { createStyles } from '../../theme/create-styles';
import { spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { PressableScale } from '../common/PressableScale';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

const WorkoutBar = memo(function WorkoutBar({ draft }: { draft: WorkoutDraft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const elapsedSec = useElapsedSec(Date.parse(draft.startedAt));
  const restSec = useRemainingSec(draft.rest?.endsAtMs);
  const { doneCount, totalCount } = countSets(draft.exercises);
  const name = draft.name || t('workout.defaultName');

  return (
    <PressableScale
      aria-label={t('workout.resumeNamed', { name })}
      onPress={() => navigation.navigate('ActiveWorkout')}
      style={styles.bar}
    >
      <IconTile icon={Timer} tone="accent" size={36} />
      <Column flex={1}>
        <Text variant="label" numberOfLines={1} isFixedLayout>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} isFixedLayout>
          {`${formatTimer(elapsedSec)} · ${t('workout.setProgress', { doneCount, count: totalCount })}`}
        </Text>
      </Column>
      <Text variant="label" color="accent" isFixedLayout>
        {restSec > 0 ? t('workout.rest.withTime', { time: formatTimer(restSec) }) : t('workout.resume')}
      </Text>
      <Icon icon={ChevronUp} color="accent" />
    </PressableScale>
  );
});

export function MinimizedWorkoutBar() {
  const draft = useWorkoutDraft((current) => current);
  return draft && <WorkoutBar draft={draft} />;
}

const useStyles = createStyles(({ colors, tintBorders }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: tintBorders.accent,
    backgroundColor: colors.card,
  },
}));
