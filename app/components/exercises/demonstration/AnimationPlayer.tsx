import type { CatalogExercise } from '@ironweek/catalog/exercises/catalog-exercise';
import type { ExerciseAssets } from '@ironweek/catalog/exercises/exercise-assets';
import Check from '@lucide/icons/icons/check';
import Gauge from '@lucide/icons/icons/gauge';
import Pause from '@lucide/icons/icons/pause';
import Play from '@lucide/icons/icons/play';
import SwitchCamera from '@lucide/icons/icons/switch-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../../locales/number-formats';
import { createStyles } from '../../../theme/create-styles';
import { spacing } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { AnimationStage } from './AnimationStage';
import { CueList } from './CueList';
import { MistakeNote } from './MistakeNote';
import { PhaseScrubber } from './PhaseScrubber';
import { MuscleLegend, WrongTechniqueLabel } from './StageCaption';
import { usePlayback } from './use-playback';

const SLOW_MOTION_SPEED = 0.5;

type Variant = 'animation' | 'secondAngleAnimation' | 'mistakeAnimation';

export function AnimationPlayer({ exercise, assets }: { exercise: CatalogExercise; assets: ExerciseAssets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [variant, setVariant] = useState<Variant>('animation');
  const [isSlowMotion, setIsSlowMotion] = useState(false);
  const playback = usePlayback(exercise.tempo, isSlowMotion ? SLOW_MOTION_SPEED : 1);
  const isPlaying = playback.status === 'playing';
  const isSecondAngle = variant === 'secondAngleAnimation';
  const mistake = variant === 'mistakeAnimation' ? exercise.mistakes[0] : undefined;

  function selectVariant(nextVariant: Variant) {
    setVariant(nextVariant);
    // The still shows correct technique from the first angle only.
    if (playback.status === 'still') playback.seekToPhase(0);
  }

  return (
    <Column gap="md">
      <Card padding="md" style={[styles.card, mistake && styles.mistakeCard]}>
        <AnimationStage
          label={
            mistake
              ? t('exercises.player.mistakeAnimation', { mistake: mistake.description })
              : t('exercises.player.animation', { name: exercise.name })
          }
          animation={assets[variant] ?? assets.animation}
          still={playback.status === 'still' ? assets.thumbnail : undefined}
          progress={playback.progress}
        />
        {assets.secondAngleAnimation && !mistake ? (
          <IconButton
            role="switch"
            aria-checked={isSecondAngle}
            variant={isSecondAngle ? 'tinted' : 'raised'}
            size={36}
            iconSize={18}
            icon={SwitchCamera}
            label={t('exercises.player.secondAngle')}
            onPress={() => selectVariant(isSecondAngle ? 'animation' : 'secondAngleAnimation')}
            style={styles.angleButton}
          />
        ) : null}
        {mistake ? (
          <WrongTechniqueLabel mistake={mistake.description} />
        ) : (
          <MuscleLegend muscles={exercise.primaryMuscles} />
        )}
        <Row gap="lg" style={styles.transport}>
          <IconButton
            variant="raised"
            icon={isPlaying ? Pause : Play}
            iconSize={16}
            isIconFilled
            label={t(isPlaying ? 'exercises.player.pause' : 'exercises.player.play')}
            onPress={isPlaying ? playback.pause : playback.play}
          />
          <PhaseScrubber phases={exercise.phases} playback={playback} tone={mistake ? 'error' : 'accent'} />
        </Row>
      </Card>

      <Row gap="sm">
        {assets.mistakeAnimation ? (
          <SegmentedControl<Variant>
            label={t('exercises.player.technique')}
            options={[
              { value: 'animation', label: t('exercises.player.correct'), icon: Check, iconColor: 'success' },
              { value: 'mistakeAnimation', label: t('exercises.player.mistake') },
            ]}
            value={mistake ? 'mistakeAnimation' : 'animation'}
            onChange={selectVariant}
            style={styles.fill}
          />
        ) : (
          <Text role="heading" variant="heading" style={styles.fill}>
            {t('exercises.player.technique')}
          </Text>
        )}
        <Button
          role="switch"
          aria-checked={isSlowMotion}
          aria-label={t('exercises.player.slowMotion')}
          variant="secondary"
          tone={isSlowMotion ? 'accent' : undefined}
          size="medium"
          icon={Gauge}
          label={t('exercises.player.speed', { speed: formatNumber(SLOW_MOTION_SPEED) })}
          onPress={() => setIsSlowMotion(!isSlowMotion)}
          style={[styles.speedButton, isSlowMotion && styles.activeSpeedButton]}
        />
      </Row>

      {mistake ? (
        <Card padding="none">
          <MistakeNote {...mistake} />
        </Card>
      ) : (
        <CueList phases={exercise.phases} currentIndex={playback.phaseIndex} onSelect={playback.seekToPhase} />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  card: { gap: spacing.xs, paddingBottom: 10 },
  mistakeCard: { borderColor: colors.error },
  angleButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  transport: { paddingRight: spacing.xs },
  fill: { flex: 1 },
  speedButton: { paddingHorizontal: 10, backgroundColor: colors.card },
  activeSpeedButton: { borderColor: colors.accent, backgroundColor: tints.accent },
}));
