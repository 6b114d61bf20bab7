import { countSets } from '@ironweek/core/workout/draft';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import Timer from '@lucide/icons/icons/timer';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useElapsedSec, useRemainingSec } from '../../../hooks/use-clock';
import { formatTimer } from '../../../locales/duration-formats';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { closePad } from '../logger/field-actions';
import { useDraftSelector, type Logger } from '../logger/logger';

function ElapsedTime({ logger }: { logger: Logger }) {
  const elapsedSec = useElapsedSec(useDraftSelector(logger, (draft) => Date.parse(draft.startedAt)));
  return (
    <Text variant="value" isFixedLayout>
      {formatTimer(elapsedSec)}
    </Text>
  );
}

/** Shows the rest in place of the name while the number pad covers the timer. */
function StatusLine({ logger }: { logger: Logger }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPadOpen = useStore(logger.viewStore, ({ edit }) => edit !== null);
  const currentStatus = useDraftSelector(logger, (draft) => ({
    name: draft.name,
    rest: draft.rest,
    ...countSets(draft.exercises),
  }));
  // The ticked row is painted first.
  const status = useDeferredValue(currentStatus);
  const restSec = useRemainingSec(isPadOpen ? status?.rest?.endsAtMs : null);
  if (!status) return null;

  return (
    <Row style={styles.statusLine}>
      <Text
        role="heading"
        variant="caption"
        color={restSec > 0 ? 'accent' : 'textSecondary'}
        weight={restSec > 0 ? 'semibold' : undefined}
        numberOfLines={1}
        isFixedLayout
        style={styles.name}
      >
        {restSec > 0
          ? t('workout.rest.withTime', { time: formatTimer(restSec) })
          : status.name || t('workout.defaultName')}
      </Text>
      {status.totalCount > 0 && (
        <Text variant="caption" color="textSecondary" isFixedLayout style={styles.setCount}>
          {` · ${t('workout.setProgress', { doneCount: status.doneCount, count: status.totalCount })}`}
        </Text>
      )}
    </Row>
  );
}

/** One segment for each exercise. The status line gives the same progress as text. */
function ExerciseProgress({ logger }: { logger: Logger }) {
  const styles = useStyles();
  const currentFractions = useDraftSelector(logger, (draft) =>
    draft.exercises.map((exercise) => {
      const { doneCount, totalCount } = countSets([exercise]);
      return doneCount / Math.max(1, totalCount);
    }),
  );
  const fractions = useDeferredValue(currentFractions, []);
  return (
    <View aria-hidden style={styles.progress}>
      {fractions?.map((fraction, exerciseIndex) => (
        <View key={exerciseIndex} style={styles.track}>
          <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
        </View>
      ))}
    </View>
  );
}

export function WorkoutHeader({ logger, onFinish }: { logger: Logger; onFinish: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  async function minimizeWorkout() {
    if (await closePad(logger)) navigation.goBack();
  }

  return (
    <View style={styles.header}>
      <Row gap="sm" style={styles.bar}>
        <Row style={styles.side}>
          <IconButton
            icon={ChevronDown}
            iconSize={22}
            variant="raised"
            label={t('workout.minimize')}
            onPress={() => void minimizeWorkout()}
          />
        </Row>
        <Column flex={1} align="center">
          <Row gap="xs">
            <Icon icon={Timer} size={sizes.iconSmall} />
            <ElapsedTime logger={logger} />
          </Row>
          <StatusLine logger={logger} />
        </Column>
        <Button
          variant="tinted"
          size="medium"
          label={t('workout.finish.action')}
          onPress={onFinish}
          style={styles.side}
        />
      </Row>
      <ExerciseProgress logger={logger} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  bar: { minHeight: sizes.header },
  side: { minWidth: 72 },
  statusLine: { maxWidth: '100%' },
  name: { flexShrink: 1 },
  setCount: { flexShrink: 0 },
  progress: { height: 3, flexDirection: 'row', gap: spacing.xs, overflow: 'hidden' },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
