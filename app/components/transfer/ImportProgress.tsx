import { clamp } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { formatNumber } from '../../locales/number-formats';
import { useSessionSummaries } from '../../store/sessions';
import { useTheme } from '../../theme/use-theme';
import { ProgressRing } from '../common/ProgressRing';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import type { ImportPhase } from './use-import';

/** The part of the ring that the upload fills. */
const UPLOAD_SHARE = 0.1;

export function ImportProgress({ phase, sessionCount }: { phase: ImportPhase; sessionCount: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentCount = useSessionSummaries().length;
  const savedCount = phase.name === 'saving' ? clamp(currentCount - phase.priorSessionCount, 0, sessionCount) : 0;
  const uploadedFraction = phase.name === 'uploading' ? phase.fraction : 1;
  const progress = UPLOAD_SHARE * uploadedFraction + ((1 - UPLOAD_SHARE) * savedCount) / sessionCount;
  const title = t(`transfer.progress.${phase.name}`);
  return (
    <Column flex={1} align="center" justify="center" gap="xl">
      <ProgressRing label={title} progress={progress} size={120}>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </ProgressRing>
      <Column gap="xs" aria-live="polite">
        <Text variant="value" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {t('transfer.progress.message')}
        </Text>
      </Column>
      <Text variant="caption" color="textMuted">
        {t('transfer.progress.count', {
          saved: formatNumber(savedCount),
          workouts: t('transfer.workoutCount', { count: sessionCount }),
        })}
      </Text>
    </Column>
  );
}
