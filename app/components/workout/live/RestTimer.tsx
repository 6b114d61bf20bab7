import { REST_STEP_SEC } from '@ironweek/core/routines/schemas';
import { findSet, getSetOrdinal, isMainSet, type RestPeriod, type WorkoutDraft } from '@ironweek/core/workout/draft';
import { adjustRest } from '@ironweek/core/workout/set-sequence';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRemainingSec } from '../../../hooks/use-clock';
import { formatTimer } from '../../../locales/duration-formats';
import { i18n } from '../../../locales/i18n';
import { formatSignedNumber } from '../../../locales/number-formats';
import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { ProgressBar } from '../../common/ProgressBar';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { editDraft, type Logger } from '../logger/logger';

function describeRest(logger: Logger, draft: WorkoutDraft): string {
  const { nextSet } = logger.analyzeDraft(draft);
  const lastSet = draft.lastTick && findSet(draft, draft.lastTick.setKey);
  if (nextSet && nextSet.exercise !== lastSet?.exercise)
    return i18n.t('workout.rest.beforeExercise', { name: nextSet.exercise.name });
  return nextSet && isMainSet(nextSet.set)
    ? i18n.t('workout.rest.beforeSet', { ordinal: getSetOrdinal(nextSet) })
    : i18n.t('workout.rest.label');
}

const RestControls = memo(function RestControls({ logger }: { logger: Logger }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {[-REST_STEP_SEC, REST_STEP_SEC].map((offsetSec) => (
        <Button
          key={offsetSec}
          variant="secondary"
          size="medium"
          label={formatSignedNumber(offsetSec)}
          aria-label={t(offsetSec > 0 ? 'workout.rest.extend' : 'workout.rest.shorten', { seconds: REST_STEP_SEC })}
          onPress={() => editDraft(logger, (draft) => adjustRest(draft, offsetSec, Date.now()))}
          style={styles.stepButton}
        />
      ))}
      <Button
        size="medium"
        label={t('workout.rest.skip')}
        aria-label={t('workout.rest.skipRest')}
        onPress={() => editDraft(logger, (draft) => ({ ...draft, rest: null }))}
      />
    </>
  );
});

export function RestTimer({ logger, draft, rest }: { logger: Logger; draft: WorkoutDraft; rest: RestPeriod }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingSec = useRemainingSec(rest.endsAtMs);
  return (
    <View style={styles.timer}>
      <Row gap="sm">
        <Column flex={1}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} isFixedLayout>
            {describeRest(logger, draft)}
          </Text>
          <Text role="timer" variant="display" numberOfLines={1}>
            {formatTimer(remainingSec)}
          </Text>
        </Column>
        <RestControls logger={logger} />
      </Row>
      <ProgressBar
        label={t('workout.rest.remaining')}
        progress={(remainingSec * 1000) / (rest.endsAtMs - rest.startedAtMs)}
        height={4}
      />
    </View>
  );
}

const useStyles = createStyles(({ scheme, colors, shadow }) => ({
  timer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: scheme === 'dark' ? colors.raised : colors.card,
    boxShadow: shadow,
  },
  stepButton: { paddingHorizontal: spacing.md, borderWidth: 0, backgroundColor: colors.track },
}));
